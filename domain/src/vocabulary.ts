export const LANGUAGES = ['vi', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const PROVIDER_ROLES = ['driver', 'merchant', 'business'] as const;
export type ProviderRole = (typeof PROVIDER_ROLES)[number];
export const ROLES = ['customer', ...PROVIDER_ROLES, 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const USER_STATUSES = ['pending', 'active', 'suspended', 'deletion_pending'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

/** A driver takes someone or something from a pickup to a drop-off. */
export const TRIP_TYPES = ['ride', 'private_driver', 'goods'] as const;
export type TripType = (typeof TRIP_TYPES)[number];
/** A merchant sells and a courier delivers. */
export const SHOP_TYPES = ['food', 'grocery'] as const;
export type ShopType = (typeof SHOP_TYPES)[number];
export const ORDER_TYPES = [...TRIP_TYPES, ...SHOP_TYPES] as const;
export type OrderType = (typeof ORDER_TYPES)[number];
/** A business confirms a slot or a range of dates. */
export const BOOKED_TYPES = ['car_rental', 'housekeeping', 'medical', 'hotel', 'travel'] as const;
export type BookedType = (typeof BOOKED_TYPES)[number];
export const SERVICE_TYPES = [...ORDER_TYPES, ...BOOKED_TYPES] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

export const SERVICES_OF_ROLE: Record<ProviderRole, readonly ServiceType[]> = {
  driver: ORDER_TYPES,
  merchant: SHOP_TYPES,
  business: BOOKED_TYPES,
};

export const VEHICLE_CLASSES = ['bike', 'car4', 'car7'] as const;
export type VehicleClass = (typeof VEHICLE_CLASSES)[number];

export const PAY_METHODS = ['cash', 'wallet'] as const;
export type PayMethod = (typeof PAY_METHODS)[number];

export const PACKAGE_SIZES = ['small', 'medium', 'large'] as const;
export type PackageSize = (typeof PACKAGE_SIZES)[number];

export const isOneOf = <T extends string>(list: readonly T[], value: unknown): value is T =>
  list.includes(value as T);
