// Sends the driver's fixes. It stands outside the store, as the background task may run without one.
import {
  metresBetween,
  POSITION_HEARTBEAT_MS,
  routes,
  SECOND_MS,
  toHttpCall,
  type ArgsOf,
  type Language,
  type ReplyOf,
  type Route,
} from '@multiservice/domain';
import { refusalOf } from '../../../shared/api';
import { callServer } from '../../../shared/api/http';
import { isInForeground } from '../../../shared/device';
import { toFix, type Fix } from '../../../shared/device/position-feed';
import { onBackgroundFix, stopBackgroundFixes } from '../../../shared/device/tracking';
import { emit } from '../../../shared/realtime';
import { tokenStore } from '../../../shared/session/token-store';
import { announceOffer } from '../offer/announce';

const MOVED_M = 10;
const MOVING_MS = 2 * SECOND_MS;
// Fixes come a few seconds apart, so the next one after this is still within the heartbeat.
const RESTING_MS = POSITION_HEARTBEAT_MS / 2;
const OFFER_CHECK_MS = 3 * SECOND_MS;

const OFF_DUTY = 'off duty';

interface Shift {
  language: Language;
  /** The server says that the driver is off duty, or signed out. */
  onOffDuty?: () => void;
  sent?: { fix: Fix; at: number };
  offerCheckedAt?: number;
}

// A task that the system starts by itself finds this one, and the server says if it still holds.
let shift: Shift | null = { language: 'vi' };

export function startReporting(listener: Pick<Shift, 'language' | 'onOffDuty'>): void {
  shift = { ...listener };
}

export function stopReporting(): void {
  shift = null;
}

// A clock that was set back must not hold everything up until it has caught up again.
const hasPassed = (ms: number, since = -Infinity): boolean => Math.abs(Date.now() - since) >= ms;

const isDue = (fix: Fix, { sent }: Shift): boolean =>
  !sent || hasPassed(metresBetween(fix, sent.fix) >= MOVED_M ? MOVING_MS : RESTING_MS, sent.at);

/** Undefined when there is no answer this time, as when a locked iPhone refuses the keychain. */
async function ask<R extends Route>(
  { language }: Shift,
  route: R,
  args?: ArgsOf<R>,
): Promise<ReplyOf<R> | typeof OFF_DUTY | undefined> {
  const token = await tokenStore.read().catch(() => undefined);
  if (!token) return token === null ? OFF_DUTY : undefined;
  const { data, error } = await callServer(toHttpCall(route, args), token, language);
  return refusalOf(error)?.code === 'signed_out' ? OFF_DUTY : (data as ReplyOf<R> | undefined);
}

async function send(current: Shift, fix: Fix): Promise<void> {
  current.sent = { fix, at: Date.now() };
  // Behind another app the socket can look connected long after the system has cut it.
  if (isInForeground() && emit('position:send', fix)) return;
  const reply = await ask(current, routes.sendPosition, fix);
  if (shift !== current || (reply !== OFF_DUTY && reply?.onDuty !== false)) return;
  stopReporting();
  await stopBackgroundFixes();
  current.onOffDuty?.();
}

async function checkForOffer(current: Shift): Promise<void> {
  current.offerCheckedAt = Date.now();
  const reply = await ask(current, routes.currentOffer);
  if (reply !== OFF_DUTY && reply?.offer) await announceOffer(reply.offer, current.language);
}

export async function reportFix(fix: Fix): Promise<void> {
  if (shift && isDue(fix, shift)) await send(shift, fix);
  if (shift && !isInForeground() && hasPassed(OFFER_CHECK_MS, shift.offerCheckedAt))
    await checkForOffer(shift);
}

onBackgroundFix((location) => (shift ? reportFix(toFix(location)) : stopBackgroundFixes()));
