// Readers of values as people type or paste them. Each gives null when it would have to guess.

/** Spaces, dots, dashes, brackets and the invisible marks that contact apps add. */
const PHONE_NOISE = /[\s.()\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** A Vietnamese mobile number as `+84…`. */
export function readPhone(typed: string): string | null {
  const match = /^(?:0|84|\+840?)([35789]\d{8})$/.exec(typed.replace(PHONE_NOISE, ''));
  return match && `+84${match[1]}`;
}

/** `+84912345678` as `0912 345 678`. */
export const formatPhone = (phone: string): string =>
  phone.replace(/^\+84(\d{3})(\d{3})(\d{3})$/, '0$1 $2 $3');

/** Whole dong from `50000`, `50.000`, `50,000`, `50 000 ₫` or `50k`. */
export function readAmount(typed: string): number | null {
  const match = /^(\d+|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*) ?(k)? ?(?:₫|đ|d|vnd|vnđ)?$/i.exec(
    typed.trim().replace(/\s+/g, ' '),
  );
  if (!match?.[1]) return null;
  // "1.500k" could be 1,500 or 1,500,000 dong.
  if (match[3] && match[2]) return null;
  return Number(match[1].replace(/\D/g, '')) * (match[3] ? 1000 : 1);
}

/** Kilograms from `1.5`, `1,5` or `1,5 kg`. */
export function readWeight(typed: string): number | null {
  const match = /^(\d+(?:[.,]\d+)?|[.,]\d+)\s*(?:kg)?$/i.exec(typed.trim());
  return match?.[1] ? Number(match[1].replace(',', '.')) : null;
}

/** `HH:mm` from `8`, `8:30`, `08.30`, `830` or `8h30`. */
export function readTime(typed: string): string | null {
  const match = /^([01]?\d|2[0-3])[:.hg]?([0-5]\d)?$/i.exec(typed.replace(/\s/g, ''));
  return match && `${match[1]!.padStart(2, '0')}:${match[2] ?? '00'}`;
}

/** Lower case with no accents, for matching. Removing accents leaves `đ`, so it is folded too. */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[đð]/g, 'd');
