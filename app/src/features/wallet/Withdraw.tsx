import { withdrawalRequest } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { refusalOf, useWalletQuery } from '../../shared/api';
import { AmountField, TextField, UnsavedGuard, useZodForm } from '../../shared/form';
import { useFormat } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Button, Callout, Page } from '../../shared/ui';
import { useWithdrawMutation } from './api';
import { useStrings } from './strings';
import { useSendOnce } from './use-send-once';

const withdrawal = withdrawalRequest.omit({ id: true });
const BLANK = { amountVnd: '', bankName: '', accountNumber: '', accountName: '' };

export function Withdraw(): ReactElement {
  const t = useStrings();
  const { money, number } = useFormat();
  const balanceVnd = useWalletQuery().data?.balanceVnd ?? 0;
  const [withdraw] = useWithdrawMutation();
  const sendOnce = useSendOnce(t('withdrawalSent'));
  const form = useZodForm(withdrawal, BLANK);
  const { control } = form;
  const { isDirty, isSubmitting } = form.formState;
  const blameAmount = (error: unknown): void => {
    const refusal = refusalOf(error);
    if (refusal?.code !== 'balance_too_low') throw error;
    form.setError('amountVnd', { type: 'server', message: refusal.message }, { shouldFocus: true });
  };
  const send = form.submit((values) =>
    sendOnce((id) => withdraw({ id, ...values }).unwrap()).catch(blameAmount),
  );
  const takeAll = (): void =>
    form.setValue('amountVnd', number(balanceVnd), { shouldDirty: true, shouldValidate: true });

  const footer = (
    <Button needsConnection label={t('requestWithdrawal')} busy={isSubmitting} onPress={send} />
  );
  return (
    <Page title={t('withdraw')} footer={footer}>
      <AmountField control={control} name="amountVnd" label={t('amount')} />
      <Button
        compact
        variant="soft"
        label={t('takeAll', { amount: money(balanceVnd) })}
        disabled={balanceVnd === 0}
        onPress={takeAll}
        style={tw`self-start`}
      />
      <TextField control={control} name="bankName" label={t('bank')} autoCorrect={false} />
      <TextField
        control={control}
        name="accountNumber"
        label={t('accountNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="accountName"
        label={t('accountName')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Callout text={t('withdrawalTerms')} />
      <UnsavedGuard when={isDirty && !isSubmitting} />
    </Page>
  );
}
