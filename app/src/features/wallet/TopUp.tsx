import {
  bankForm,
  fillIn,
  MAX_PENDING_TOPUPS,
  readAmount,
  REFUSALS,
  topUpRequest,
  type BankAccount,
} from '@multiservice/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField, TextField, UnsavedGuard, useZodForm } from '../../shared/form';
import { useFormat, useUiLanguage } from '../../shared/i18n';
import {
  Button,
  Callout,
  Card,
  ChoiceGroup,
  CopyFact,
  Divider,
  itemsOf,
  Page,
  Pending,
  Text,
} from '../../shared/ui';
import {
  useRequestTopUpMutation,
  useTransferDetailsQuery,
  useWalletEntriesInfiniteQuery,
} from './api';
import { useStrings } from './strings';
import { TransferCode } from './TransferCode';
import { useSendOnce } from './use-send-once';

const QUICK_AMOUNTS = [50_000, 100_000, 200_000, 500_000];
const transfer = topUpRequest.omit({ id: true });

/** The server would refuse as well, but only once the money has left the user's bank. */
function LimitWarning(): ReactElement | null {
  const language = useUiLanguage();
  const entries = itemsOf(useWalletEntriesInfiniteQuery().data);
  if (entries.filter(({ status }) => status === 'pending').length < MAX_PENDING_TOPUPS) return null;
  const text = fillIn(REFUSALS.too_many_topups, language, { max: MAX_PENDING_TOPUPS });
  return <Callout tone="warning" text={text} />;
}

/** Keeps the first suggested reference: the user may have sent it before the next one comes. */
function TopUpForm({ bank, suggested }: { bank: BankAccount; suggested: string }): ReactElement {
  const t = useStrings();
  const format = useFormat();
  const [requestTopUp] = useRequestTopUpMutation();
  const sendOnce = useSendOnce(t('topUpSent'));
  const form = useZodForm(transfer, { amountVnd: '', reference: suggested });
  const { control } = form;
  const { isDirty, isSubmitting } = form.formState;
  const typed = useWatch({ control });
  const ready = transfer.safeParse(typed).data;
  const send = form.submit((values) => sendOnce((id) => requestTopUp({ id, ...values }).unwrap()));
  const pick = (amountVnd: number): void =>
    form.setValue('amountVnd', format.number(amountVnd), {
      shouldDirty: true,
      shouldValidate: true,
    });

  const footer = (
    <Button needsConnection label={t('transferred')} busy={isSubmitting} onPress={send} />
  );
  return (
    <Page title={t('topUp')} footer={footer}>
      <LimitWarning />
      <AmountField control={control} name="amountVnd" label={t('amount')} />
      <ChoiceGroup
        label={t('quickAmounts')}
        options={QUICK_AMOUNTS.map((value) => ({ value, label: `${value / 1000}K` }))}
        value={readAmount(String(typed.amountVnd))}
        onChange={pick}
      />
      <TextField
        control={control}
        name="reference"
        label={t('reference')}
        hint={t('referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Card>
        <Text variant="cardTitle">{t('transferTo', { bank: bank.bankName })}</Text>
        <TransferCode amountVnd={ready?.amountVnd} reference={ready?.reference} />
        <Divider />
        <CopyFact label={t('accountNumber')} value={bank.accountNumber} />
        <CopyFact label={t('accountName')} value={bank.accountName} />
        {ready && <CopyFact label={t('transferNote')} value={bankForm(ready.reference)} />}
      </Card>
      <UnsavedGuard when={isDirty && !isSubmitting} />
    </Page>
  );
}

export function TopUp(): ReactElement {
  const t = useStrings();
  const query = useTransferDetailsQuery();
  if (query.data) return <TopUpForm bank={query.data} suggested={query.data.reference} />;
  return (
    <Page title={t('topUp')}>
      <Pending query={query} />
    </Page>
  );
}
