import { isDeepStrictEqual } from 'node:util';
import {
  isOneOf,
  PROVIDER_ROLES,
  SERVICE_TYPES,
  type Application,
  type ProfileRequest,
  type User,
} from '@multiservice/domain';
import { eq } from 'drizzle-orm';
import { Hook } from '../../shared/hooks';
import { Refusal } from '../../shared/refusal';
import type { Tx } from '../../shared/server';
import {
  changeStatus,
  findProvider,
  isOnline,
  lockCaller,
  providers,
  requireActive,
  users,
  viewUser,
  type UserRow,
} from '../accounts';
import { notify } from '../notices';
import { discardPhoto, keepPhoto } from '../photos';
import { openReview, withdrawReviews, type Reviewer } from '../review-queue';

/** Raised with a provider's id before approved details change. Whoever has work for them refuses. */
export const reapplying = new Hook<string>();

const NEEDS_APPROVAL = ['plate', 'vehicleClass', 'serviceTypes', 'docPhotoUrl'] as const;

export async function saveProfile(tx: Tx, userId: string, request: ProfileRequest): Promise<User> {
  const { name, role, language, provider: application } = request;
  const user = await lockCaller(tx, userId);
  if (user.role && user.role !== role) throw Refusal.of('role', 'role_fixed');
  if (!user.role && role === 'admin') throw Refusal.of('role', 'not_for_role');
  await tx.db.update(users).set({ name, role, language }).where(eq(users.id, userId));
  if (isOneOf(PROVIDER_ROLES, role)) {
    if (application) await saveApplication(tx, { ...user, role }, application);
    else if (!user.role) throw new Refusal('invalid_input', undefined, { provider: 'required' });
  }
  return viewUser(tx, userId);
}

async function saveApplication(tx: Tx, user: UserRow, application: Application): Promise<void> {
  const drives = user.role === 'driver';
  const next = {
    serviceTypes: SERVICE_TYPES.filter((type) => application.serviceTypes.includes(type)),
    vehicleClass: drives ? application.vehicleClass : null,
    plate: drives ? application.plate : null,
    businessName: drives ? null : application.businessName,
    premises: drives ? null : application.premises,
    docPhotoUrl: application.docPhotoUrl,
  };
  const current = await findProvider(tx, user.id);
  const changed = NEEDS_APPROVAL.some((field) => !isDeepStrictEqual(current?.[field], next[field]));
  if (current && changed && user.status !== 'pending') {
    requireActive(user);
    if (isOnline(current, tx.now)) throw new Refusal('application_in_use');
    await reapplying.raise(tx, user.id);
  }
  if (current?.docPhotoUrl !== next.docPhotoUrl) {
    await keepPhoto(tx, user.id, {
      url: next.docPhotoUrl,
      use: 'document',
      field: 'provider.docPhotoUrl',
    });
    if (current) await discardPhoto(tx, user.id, current.docPhotoUrl);
  }
  await tx.db
    .insert(providers)
    .values({ userId: user.id, ...next })
    .onConflictDoUpdate({ target: providers.userId, set: next });

  const resubmits = user.status === 'pending' && user.statusReason !== null;
  if (!changed && !resubmits) return;
  // A new item each time, so that an admin never approves details other than those they saw.
  await withdrawReviews(tx, 'provider', user.id);
  await openReview(tx, 'provider', user.id);
  await changeStatus(tx, user.id, 'pending');
}

function requirePending({ status }: UserRow): void {
  if (status !== 'pending') throw new Refusal('applicant_leaving');
}

export const applicationReviewer: Reviewer = {
  async approve(tx, _item, applicant) {
    requirePending(applicant);
    await changeStatus(tx, applicant.id, 'active');
    await notify(tx, applicant.id, 'application_approved');
  },
  async reject(tx, _item, applicant, reason) {
    requirePending(applicant);
    await changeStatus(tx, applicant.id, 'pending', reason);
    await notify(tx, applicant.id, 'application_rejected', { reason });
  },
};
