import { REFUSALS, type ErrorBody, type Language } from '@multiservice/domain';
import { useCommon } from '../i18n';

type Refusal = { kind: 'refused' } & ErrorBody['error'];

/** `dropped` is a reply meant for a user who has since signed out. */
export type ApiError = Refusal | { kind: 'offline' | 'timeout' | 'dropped' };

const kindOf = (error: unknown): ApiError['kind'] | undefined => (Object(error) as ApiError).kind;

/** The server's refusal, with its `code`, `fields` and `details`, if the error is one. */
export const refusalOf = (error: unknown): Refusal | undefined =>
  kindOf(error) === 'refused' ? (error as Refusal) : undefined;

/** The server's own answer never came, so the request may or may not have taken effect. */
export const isUnanswered = (error: unknown): boolean =>
  kindOf(error) === 'offline' ||
  kindOf(error) === 'timeout' ||
  refusalOf(error)?.code === 'unavailable';

/** A proxy in front of the server answers with pages of its own. */
export function readRefusal(body: unknown, language: Language): Refusal {
  const { error } = Object(body) as Partial<ErrorBody>;
  return error?.code
    ? { kind: 'refused', ...error }
    : { kind: 'refused', code: 'unavailable', message: REFUSALS.unavailable[language] };
}

export function errorText(error: unknown, language: Language): string {
  const t = useCommon.in(language);
  if (kindOf(error) === 'offline') return t('noConnection');
  if (kindOf(error) === 'timeout') return t('timedOut');
  return refusalOf(error)?.message ?? t('unexpected');
}
