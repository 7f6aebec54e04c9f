import type {
  BookedType,
  CatalogItem,
  Point,
  Role,
  ShopType,
  TripType,
  VehicleClass,
} from '@multiservice/domain';
import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabName =
  | 'Home'
  | 'ProviderHome'
  | 'MerchantOrders'
  | 'Catalogue'
  | 'BusinessCalendar'
  | 'Offerings'
  | 'ReviewQueue'
  | 'AdminUsers'
  | 'Waiting'
  | 'Earnings'
  | 'History'
  | 'Wallet'
  | 'Account';
export type TabParams = Record<TabName, undefined>;

export type StackParams = {
  SignIn: undefined;
  ProfileSetup: undefined;
  DeletionPage: undefined;
  Goodbye: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EditProfile: undefined;
  SavedPlaces: undefined;
  Deletion: undefined;

  TripBooking: { type: TripType; pickup?: Point; dropoff?: Point; vehicleClass?: VehicleClass };
  Tracking: { orderId: string };
  ProviderJob: { orderId: string };
  Chat: { orderId: string };
  Receipt: { orderId: string };

  MerchantList: { type: ShopType };
  Menu: { merchantId: string; type: ShopType };
  Cart: undefined;
  Checkout: undefined;
  CatalogueItem: { item?: CatalogItem };

  BusinessList: { type: BookedType };
  OfferingDetail: { offeringId: string };
  OfferingSlots: { offeringId: string };
  BookingDetail: { bookingId: string };

  TopUp: undefined;
  Withdraw: undefined;
};

export type Stack = NativeStackNavigationProp<StackParams>;

/** Opens any screen. A tab is `stack.popTo('Tabs', { screen: 'Wallet' })`. */
export const useStack = (): Stack => useNavigation<Stack>();

const ORDER_SCREEN: Partial<Record<Role, 'Tracking' | 'ProviderJob'>> = {
  customer: 'Tracking',
  driver: 'ProviderJob',
};

/** Opens the screen on which a role deals with an order or a booking. */
export function openOrderOrBooking(
  stack: Pick<Stack, 'navigate'>,
  role: Role,
  { orderId, bookingId }: { orderId?: string | null; bookingId?: string | null },
): void {
  const orderScreen = ORDER_SCREEN[role];
  if (bookingId) stack.navigate('BookingDetail', { bookingId });
  else if (orderId && orderScreen) stack.navigate(orderScreen, { orderId }, { pop: true });
  else if (orderId) stack.navigate('Tabs', { screen: 'MerchantOrders' }, { pop: true });
}

export const useParams = <Name extends keyof StackParams>(): StackParams[Name] =>
  useRoute<RouteProp<StackParams, Name>>().params as StackParams[Name];
