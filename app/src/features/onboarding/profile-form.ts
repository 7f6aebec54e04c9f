import {
  isOneOf,
  profileRequest,
  PROVIDER_ROLES,
  type Language,
  type Point,
  type ProfileRequest,
  type Role,
  type ServiceType,
  type User,
  type VehicleClass,
} from '@multiservice/domain';
import { z } from 'zod';
import { useZodForm, type ZodForm } from '../../shared/form';
import { useUiLanguage } from '../../shared/i18n';

/** Every role's fields, so that trying another role loses nothing that was typed. */
interface TypedProfile {
  name: string;
  role: Role;
  provider: {
    serviceTypes: ServiceType[];
    vehicleClass: VehicleClass | null;
    plate: string;
    businessName: string;
    premises: Point | null;
    docPhotoUrl: string;
  };
}

export type ProfileForm = ZodForm<TypedProfile, ProfileRequest>;

function toRequest(typed: TypedProfile, language: Language): z.input<typeof profileRequest> {
  const { name, role } = typed;
  if (!isOneOf(PROVIDER_ROLES, role)) return { name, role, language };
  const { vehicleClass, plate, businessName, premises, ...common } = typed.provider;
  const own = role === 'driver' ? { vehicleClass, plate } : { businessName, premises };
  return { name, role, language, provider: { ...common, ...own } };
}

export function useProfileForm(user?: User): ProfileForm {
  const language = useUiLanguage();
  const schema = z
    .custom<TypedProfile>()
    .transform((typed) => toRequest(typed, language))
    .pipe(profileRequest);
  const provider = user?.provider;
  return useZodForm(schema, {
    name: user?.name ?? '',
    role: user?.role ?? 'customer',
    provider: {
      serviceTypes: provider?.serviceTypes ?? [],
      vehicleClass: provider?.vehicleClass ?? null,
      plate: provider?.plate ?? '',
      businessName: provider?.businessName ?? '',
      premises: provider?.premises ?? null,
      docPhotoUrl: provider?.docPhotoUrl ?? '',
    },
  });
}
