import type { Language } from '../vocabulary';

export type Sentence = Record<Language, string>;

export const sentence = (en: string, vi: string): Sentence => ({ en, vi });

export const refusal = (status: number, en: string, vi: string): Sentence & { status: number } => ({
  status,
  en,
  vi,
});
