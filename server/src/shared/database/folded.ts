import { fold } from '@multiservice/domain';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The domain's `fold` in SQL: lower case with no accents, with no extension or locale needed. */
export const folded = (text: SQLWrapper): SQL<string> =>
  sql`lower(translate(regexp_replace(normalize(${text}, NFD), '[\\u0300-\\u036f]', '', 'g'), 'đĐðÐ', 'dddd'))`;

/** Patterns for the start of a word. Only letters and digits reach them, so none needs escaping. */
export const wordStartsOf = (typed: string): string[] =>
  (fold(typed).match(/[\p{L}\p{N}]+/gu) ?? []).map((word) => `[^a-z0-9]${word}`);
