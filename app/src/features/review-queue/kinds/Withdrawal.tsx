import type { ReactElement } from 'react';
import { useFormat } from '../../../shared/i18n';
import { ConfirmDialog, CopyFact, Fact } from '../../../shared/ui';
import { useStrings } from '../strings';
import type { ConfirmationProps, DetailsProps } from './props';

export function WithdrawalDetails({ item: { payout } }: DetailsProps): ReactElement | null {
  const t = useStrings();
  const { money } = useFormat();
  if (!payout) return null;
  return (
    <>
      <Fact strong label={t('amount')} value={money(payout.amountVnd)} />
      <Fact label={t('bank')} value={payout.bankName} />
      <Fact label={t('accountName')} value={payout.accountName} />
      <CopyFact label={t('accountNumber')} value={payout.accountNumber} />
    </>
  );
}

export function WithdrawalConfirmation(props: ConfirmationProps): ReactElement | null {
  const { item, ...dialog } = props;
  const t = useStrings();
  const { money } = useFormat();
  if (!item.payout) return null;
  return (
    <ConfirmDialog
      title={t('sentTitle', { amount: money(item.payout.amountVnd) })}
      message={t('sentCheck', item.payout)}
      confirmLabel={t('sent')}
      {...dialog}
    />
  );
}
