import type { z } from 'zod';
import { formatNumber } from '../money';
import type { Language } from '../vocabulary';
import { ACCOUNT_REFUSALS } from './accounts';
import { BOOKING_REFUSALS } from './bookings';
import { DELETION_REFUSALS } from './deletion';
import { FIELD_MESSAGES } from './fields';
import { GENERAL_REFUSALS } from './general';
import { ORDER_REFUSALS } from './orders';
import type { Sentence } from './sentence';
import { SHOP_REFUSALS } from './shops';
import { WALLET_REFUSALS } from './wallet';

/** Every way in which the server says no: its HTTP status and its sentence. */
export const REFUSALS = {
  ...GENERAL_REFUSALS,
  ...ACCOUNT_REFUSALS,
  ...DELETION_REFUSALS,
  ...WALLET_REFUSALS,
  ...SHOP_REFUSALS,
  ...ORDER_REFUSALS,
  ...BOOKING_REFUSALS,
};
export type RefusalCode = keyof typeof REFUSALS;

export interface ErrorBody {
  error: {
    code: RefusalCode;
    message: string;
    /** A sentence for each wrong field, by its dotted path. */
    fields?: Record<string, string>;
    /** The values that the message names, such as the new `totalVnd` of `price_changed`. */
    details?: Record<string, unknown>;
  };
}

/** Puts values into a sentence's `{name}` gaps. Numbers are grouped as the language does. */
export const fillIn = (
  sentence: Sentence,
  language: Language,
  values: Record<string, unknown> = {},
): string =>
  sentence[language].replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = values[name];
    return typeof value === 'number' ? formatNumber(value, language) : String(value ?? '');
  });

const SENTENCES = new Map<string, Sentence>(Object.entries({ ...REFUSALS, ...FIELD_MESSAGES }));

/** The sentence for a schema issue's message, such as `required` or `too_long:500`. */
export function explainIssue(message: string, language: Language): string {
  const [key = '', limit] = message.split(':');
  return fillIn(SENTENCES.get(key) ?? FIELD_MESSAGES.invalid, language, { n: Number(limit) });
}

/** The first issue of each field, by its dotted path. */
export function issuesByField(error: z.ZodError): Record<string, string> {
  const issues: Record<string, string> = {};
  for (const { path, message } of error.issues) issues[path.join('.') || 'body'] ??= message;
  return issues;
}
