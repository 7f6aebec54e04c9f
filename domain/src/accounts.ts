import { z } from 'zod';
import { id, instant, phone, point, reason, requiredText, TEXT_LIMITS } from './fields';
import { pageOf, pageQuery, route } from './route';
import { isInVietnam } from './vietnam-outline';
import {
  LANGUAGES,
  ROLES,
  SERVICE_TYPES,
  SERVICES_OF_ROLE,
  USER_STATUSES,
  VEHICLE_CLASSES,
} from './vocabulary';

export const CODE_RESEND_MS = 60_000;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_SAVED_PLACES = 50;

export const signInCode = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'code_format');

export const providerProfile = z.object({
  serviceTypes: z.array(z.enum(SERVICE_TYPES)),
  vehicleClass: z.enum(VEHICLE_CLASSES).nullable(),
  plate: z.string().nullable(),
  businessName: z.string().nullable(),
  premises: point.nullable(),
  docPhotoUrl: z.string(),
  /** 0 until the first rating. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
  online: z.boolean(),
});
export type ProviderProfile = z.output<typeof providerProfile>;

export const user = z.object({
  id,
  phone: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  status: z.enum(USER_STATUSES),
  /** Why an admin rejected a pending application or suspended the account. */
  statusReason: z.string().nullable(),
  language: z.enum(LANGUAGES),
  createdAt: instant,
  provider: providerProfile.optional(),
});
export type User = z.output<typeof user>;

const application = z.object({
  serviceTypes: z.array(z.enum(SERVICE_TYPES)).min(1, 'services_required').max(20),
  vehicleClass: z.enum(VEHICLE_CLASSES).nullish(),
  plate: requiredText(20).toUpperCase().nullish(),
  businessName: requiredText(TEXT_LIMITS.name).nullish(),
  premises: point.refine(isInVietnam, 'outside_vietnam').nullish(),
  docPhotoUrl: z.string('photo_required').min(1, 'photo_required').max(200),
});
export type Application = z.output<typeof application>;

export const profileRequest = z
  .object({
    name: requiredText(TEXT_LIMITS.name),
    /** Fixed at setup. `admin` is accepted only from an account that already is one. */
    role: z.enum(ROLES),
    language: z.enum(LANGUAGES),
    /** Required at a provider's setup. Later, leaving it out keeps the application as it is. */
    provider: application.optional(),
  })
  .superRefine(({ role, provider }, context) => {
    if (!provider || role === 'customer' || role === 'admin') return;
    const flag = (field: keyof Application, message: string): void =>
      context.addIssue({ code: 'custom', path: ['provider', field], message });
    if (provider.serviceTypes.some((type) => !SERVICES_OF_ROLE[role].includes(type)))
      flag('serviceTypes', 'services_not_for_role');
    const needed =
      role === 'driver'
        ? (['vehicleClass', 'plate'] as const)
        : (['businessName', 'premises'] as const);
    for (const field of needed) if (!provider[field]) flag(field, 'required');
  });
export type ProfileRequest = z.output<typeof profileRequest>;

export const savedPlace = point.extend({ id, label: requiredText(TEXT_LIMITS.name) });
export type SavedPlace = z.output<typeof savedPlace>;

export const accountRoutes = {
  requestCode: route({
    method: 'POST',
    path: '/auth/otp',
    summary: 'Send a sign-in code',
    access: 'anyone',
    body: z.object({ phone }),
  }),
  verifyCode: route({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade a sign-in code for a token',
    access: 'anyone',
    body: z.object({ phone, code: signInCode }),
    reply: z.object({ accessToken: z.string(), user: user.nullable() }),
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this token and close its sockets',
    access: 'session',
  }),
  me: route({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user; refused with profile_required before Profile setup',
    access: ROLES,
    reply: user,
  }),
  saveProfile: route({
    method: 'PUT',
    path: '/me',
    summary: 'Set up or edit the profile; a changed application needs approval again',
    access: 'session',
    body: profileRequest,
    reply: user,
  }),
  uploadPhoto: route({
    method: 'POST',
    path: '/photos',
    summary: 'Upload a picture as the multipart field `file`',
    access: 'session',
    reply: z.object({ url: z.string() }),
  }),
  photo: route({
    method: 'GET',
    path: '/photos/:photoId',
    summary: 'A picture as JPEG; a document photo only for its owner and admins',
    access: 'session',
  }),
  savedPlaces: route({
    method: 'GET',
    path: '/me/places',
    summary: 'Saved places',
    access: ROLES,
    reply: pageOf(savedPlace),
  }),
  savePlace: route({
    method: 'POST',
    path: '/me/places',
    summary: 'Save a place',
    access: ROLES,
    body: savedPlace,
    reply: savedPlace,
  }),
  editPlace: route({
    method: 'PUT',
    path: '/me/places/:placeId',
    summary: 'Rename or move a saved place',
    access: ROLES,
    body: savedPlace.omit({ id: true }),
    reply: savedPlace,
  }),
  removePlace: route({
    method: 'DELETE',
    path: '/me/places/:placeId',
    summary: 'Remove a saved place',
    access: ROLES,
  }),
  findUsers: route({
    method: 'GET',
    path: '/admin/users',
    summary: 'The account with a phone number, or without one the suspended accounts',
    access: ['admin'],
    query: pageQuery.extend({ phone: phone.optional() }),
    reply: pageOf(user),
  }),
  suspendUser: route({
    method: 'POST',
    path: '/admin/users/:userId/suspend',
    summary: 'Suspend an account',
    access: ['admin'],
    body: z.object({ reason }),
    reply: user,
  }),
  restoreUser: route({
    method: 'POST',
    path: '/admin/users/:userId/restore',
    summary: 'Restore a suspended account',
    access: ['admin'],
    body: z.object({ reason }),
    reply: user,
  }),
};
