import { z } from 'zod';
import { id, instant } from './fields';
import { fillIn } from './messages';
import { NOTICE_TEXTS } from './messages/notices';
import { formatVnd } from './money';
import type { Language } from './vocabulary';

export type NoticeKind = keyof typeof NOTICE_TEXTS;

export const notice = z.object({
  id,
  kind: z.enum(Object.keys(NOTICE_TEXTS) as NoticeKind[]),
  orderId: id.nullable(),
  bookingId: id.nullable(),
  amountVnd: z.int().nullable(),
  /** An admin's words to this user. */
  reason: z.string().nullable(),
  createdAt: instant,
});
export type Notice = z.output<typeof notice>;

export const noticeText = ({ kind, amountVnd, reason }: Notice, language: Language): string =>
  fillIn(NOTICE_TEXTS[kind], language, {
    amount: formatVnd(amountVnd ?? 0, language),
    reason: reason ?? '',
  });
