import type { Language } from '@multiservice/domain';
import { I18n } from 'i18n-js';
import { useUiLanguage } from './language';

/** Text with `{name}` gaps, or its singular and plural, chosen by the value `count`. */
type Phrase = string | { one: string; other: string };

export type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

/** The hook that translates; `in(language)` does the same outside a component. */
export type Strings<Key> = (() => Translate<Key>) & { in: (language: Language) => Translate<Key> };

export function defineStrings<Key extends string>(phrases: {
  en: Record<Key, Phrase>;
  vi: Record<NoInfer<Key>, Phrase>;
}): Strings<Key> {
  const i18n = new I18n(phrases, { placeholder: /\{(\w+)\}/g });
  const translator =
    (locale: Language): Translate<Key> =>
    (key, values) =>
      i18n.t(key, { ...values, locale });
  const translators = { en: translator('en'), vi: translator('vi') };
  const useStrings = (): Translate<Key> => translators[useUiLanguage()];
  return Object.assign(useStrings, { in: (language: Language) => translators[language] });
}
