import { REFUSALS } from '@multiservice/domain';
import { useRef, type ReactElement } from 'react';
import { newId } from '../device';
import { useFormat, useUiLanguage } from '../i18n';
import { Button, useShowError } from '../ui';
import { useBuyDayPassMutation } from './api';
import { useStrings } from './strings';
import { useTodaysPass } from './use-todays-pass';

/** Buys the pass whose fee it shows. Once today's is bought, it is disabled and says so. */
export function BuyPassButton(): ReactElement | null {
  const t = useStrings();
  const { money } = useFormat();
  const language = useUiLanguage();
  const showError = useShowError();
  const { pass } = useTodaysPass();
  const [buy, { isLoading }] = useBuyDayPassMutation();
  const attempt = useRef({ id: '', date: '', feeVnd: 0 });
  if (!pass) return null;

  const { date, feeVnd, active } = pass;
  const purchase = (): Promise<unknown> => {
    // A retry keeps its id, so a reply that was lost costs nothing.
    if (attempt.current.date !== date || attempt.current.feeVnd !== feeVnd)
      attempt.current = { id: newId(), date, feeVnd };
    return buy(attempt.current).unwrap().catch(showError);
  };
  return (
    <Button
      needsConnection={!active}
      icon={active ? 'check' : 'ticket-confirmation-outline'}
      label={active ? REFUSALS.pass_already_bought[language] : t('buy', { fee: money(feeVnd) })}
      disabled={active}
      busy={isLoading}
      onPress={purchase}
    />
  );
}
