// The schemas of single values, shared by the app's forms and the server. An issue's message is a
// key of the message catalogue, with its number after a colon: `explainIssue` makes it a sentence.
import { z } from 'zod';
import { readAmount, readPhone, readTime, readWeight } from './typed-input';

z.config({
  customError: (issue) => {
    if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
    if (issue.code === 'too_small') return `at_least:${issue.minimum}`;
    if (issue.code !== 'too_big') return 'invalid';
    return `${issue.origin === 'string' ? 'too_long' : 'at_most'}:${issue.maximum}`;
  },
});

export const MAX_AMOUNT_VND = 100_000_000;
export const MAX_QUANTITY = 99;
export const TEXT_LIMITS = { name: 100, address: 300, note: 500, message: 1000 } as const;

/** PostgreSQL stores neither NUL nor half a surrogate pair, and no one means to type these. */
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/gu;

/** Text that may be empty: stored as NFC, trimmed, and limited in characters. */
export const freeText = (max: number): z.ZodString =>
  z
    .string()
    .overwrite((typed) => typed.replace(UNSTORABLE, '').normalize('NFC').trim())
    .refine((clean) => clean.length <= max || [...clean].length <= max, `too_long:${max}`);

export const requiredText = (max: number): z.ZodString => freeText(max).min(1, 'required');

const readWith =
  <T>(read: (typed: string) => T | null, unreadable: string) =>
  (typed: string | T, context: z.RefinementCtx): T => {
    const value = typeof typed === 'string' ? read(typed) : typed;
    if (value === null) context.addIssue(String(typed).trim() ? unreadable : 'required');
    return value ?? z.NEVER;
  };

type TypedNumber = z.ZodType<number, string | number>;

const typedNumber = (
  read: (typed: string) => number | null,
  unreadable: string,
  rule: z.ZodNumber,
): TypedNumber =>
  z
    .union([z.number(), z.string().max(40)])
    .transform(readWith(read, unreadable))
    .pipe(rule);

export const wholeNumber = (min: number, max: number): TypedNumber =>
  typedNumber(
    (typed) => (/^\d+$/.test(typed.trim()) ? Number(typed) : null),
    'not_whole',
    z.number().int('not_whole').min(min).max(max),
  );

export const id = z.guid().toLowerCase();
export const instant = z.iso.datetime({ offset: true });
export const calendarDate = z.iso.date();
export const phone = z.string().max(60).transform(readWith(readPhone, 'phone_invalid'));
export const timeOfDay = z.string().max(20).transform(readWith(readTime, 'time_invalid'));
export const quantity = wholeNumber(1, MAX_QUANTITY);
export const reason = requiredText(TEXT_LIMITS.note);

/** A price or transfer that a person types. */
export const amount = typedNumber(
  readAmount,
  'amount_unreadable',
  z.number().int('amount_unreadable').min(1).max(MAX_AMOUNT_VND),
);

/** A sum that the server worked out and the client sends back. */
export const shownTotal = z.number().int().min(0);

export const weightKg = typedNumber(
  readWeight,
  'weight_invalid',
  z.number().min(0.1, 'weight_invalid').max(30, 'weight_invalid'),
);

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const latLng = z.object({ lat: latitude, lng: longitude });
export type LatLng = z.output<typeof latLng>;

const inQuery = (rule: z.ZodNumber): TypedNumber =>
  typedNumber((typed) => (typed.trim() ? Number(typed) : null), 'invalid', rule);
/** `lat` and `lng` in a query string. */
export const latLngQuery = z.object({ lat: inQuery(latitude), lng: inQuery(longitude) });

export const point = latLng.extend({
  address: requiredText(TEXT_LIMITS.address),
  label: freeText(TEXT_LIMITS.name).nullish(),
});
export type Point = z.output<typeof point>;
