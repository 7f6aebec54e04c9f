import { createHash, randomInt, timingSafeEqual } from 'node:crypto';

export const sha256 = (text: string): string =>
  createHash('sha256').update(text).digest('base64url');

export const sameSecret = (a: string, b: string): boolean =>
  timingSafeEqual(Buffer.from(sha256(a)), Buffer.from(sha256(b)));

/** Letters and digits that nobody confuses when copying them. */
const READABLE = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const readableCode = (length: number): string =>
  Array.from({ length }, () => READABLE[randomInt(READABLE.length)]).join('');
