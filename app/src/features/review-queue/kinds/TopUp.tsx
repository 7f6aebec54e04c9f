import type { ReactElement } from 'react';
import { useFormat } from '../../../shared/i18n';
import { ConfirmDialog, CopyFact, Fact } from '../../../shared/ui';
import { useStrings } from '../strings';
import type { ConfirmationProps, DetailsProps } from './props';

export function TopUpDetails({ item: { topup } }: DetailsProps): ReactElement | null {
  const t = useStrings();
  const { money } = useFormat();
  if (!topup) return null;
  return (
    <>
      <Fact strong label={t('amount')} value={money(topup.amountVnd)} />
      <CopyFact label={t('reference')} value={topup.reference} />
    </>
  );
}

export function TopUpConfirmation({ item, ...dialog }: ConfirmationProps): ReactElement | null {
  const t = useStrings();
  const { money } = useFormat();
  if (!item.topup) return null;
  return (
    <ConfirmDialog
      title={t('creditTitle', { amount: money(item.topup.amountVnd), name: item.user.name })}
      message={t('creditCheck', { reference: item.topup.reference })}
      confirmLabel={t('credit')}
      {...dialog}
    />
  );
}
