import { receiptLookup, type DeletionReceipt } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TextField, useZodForm } from '../../shared/form';
import { useFormat } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Button, Callout, Card, Text } from '../../shared/ui';
import { useLazyDeletionReceiptQuery } from './api';
import { useStrings } from './strings';

const TONES = {
  pending: 'info',
  erased: 'success',
  rejected: 'warning',
  withdrawn: 'neutral',
} as const;

export function Leftover({ leftoverVnd, paidOutAt }: DeletionReceipt): ReactElement | null {
  const t = useStrings();
  const format = useFormat();
  if (paidOutAt) return <Callout text={t('paidOut', { date: format.date(paidOutAt) })} />;
  if (!leftoverVnd) return null;
  return <Callout tone="warning" text={t('leftover', { amount: format.money(leftoverVnd) })} />;
}

function Outcome(receipt: DeletionReceipt): ReactElement {
  const t = useStrings();
  const { status, decidedAt, dueAt } = receipt;
  const date = useFormat().date(decidedAt ?? dueAt);
  return (
    <View role="alert" style={tw`gap-2`}>
      <Callout tone={TONES[status]} text={t(`status_${status}`, { date })} />
      <Leftover {...receipt} />
    </View>
  );
}

export function ReceiptStatus(): ReactElement {
  const t = useStrings();
  const [lookUp] = useLazyDeletionReceiptQuery();
  const [receipt, setReceipt] = useState<DeletionReceipt>();
  const form = useZodForm(receiptLookup, { receiptCode: '' });
  const submit = form.submit(async (values) => setReceipt(await lookUp(values).unwrap()));
  const check = (): Promise<void> => {
    setReceipt(undefined);
    return submit();
  };
  return (
    <Card style={tw`gap-4 rounded-3xl p-5`}>
      <Text variant="heading">{t('checkTitle')}</Text>
      <TextField
        control={form.control}
        name="receiptCode"
        label={t('receiptCode')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={check}
      />
      <Button
        needsConnection
        variant="soft"
        label={t('check')}
        busy={form.formState.isSubmitting}
        onPress={check}
      />
      {receipt && <Outcome {...receipt} />}
    </Card>
  );
}
