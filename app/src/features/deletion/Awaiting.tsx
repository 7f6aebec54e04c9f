import { openMattersIn, type DeletionStanding } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { useFormat } from '../../shared/i18n';
import { useUser } from '../../shared/session';
import { useAppDispatch } from '../../shared/store';
import { Button, Callout, Card, Fact, Page, showToast, Text, useShowError } from '../../shared/ui';
import { useKeepAccountMutation } from './api';
import { Balance, Download } from './Belongings';
import { useAskForDeletion, useHeldReceipt } from './hooks';
import { receiptSlice } from './receipt-slice';
import { ReceiptCode } from './ReceiptCode';
import { useStrings } from './strings';
import { Terms } from './Terms';

function Receipt(): ReactElement {
  const t = useStrings();
  const showError = useShowError();
  const { ask, busy } = useAskForDeletion();
  const { code } = useHeldReceipt();
  if (code) return <ReceiptCode code={code} />;
  return (
    <Card>
      <Text variant="cardTitle">{t('receiptCode')}</Text>
      <Text color="soft">{t('receiptElsewhere')}</Text>
      <Button
        compact
        needsConnection
        variant="soft"
        label={t('newCode')}
        busy={busy}
        onPress={() => ask().catch(showError)}
      />
    </Card>
  );
}

function KeepAccount(): ReactElement {
  const t = useStrings();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const [keepAccount, { isLoading }] = useKeepAccountMutation();
  const keep = async (): Promise<void> => {
    const { error } = await keepAccount();
    if (error) return showError(error);
    dispatch(receiptSlice.actions.receiptForgotten());
    showToast(t('kept'));
  };
  return <Button needsConnection label={t('keep')} busy={isLoading} onPress={keep} />;
}

interface Props {
  standing: DeletionStanding;
  requestedAt: string;
}

export function Awaiting({ standing, requestedAt }: Props): ReactElement {
  const t = useStrings();
  const format = useFormat();
  const { role } = useUser();
  const count = openMattersIn(standing);
  return (
    <Page title={t('pendingTitle')} footer={<KeepAccount />}>
      <Card>
        <Callout tone="warning" icon="clock" text={t('pending')} />
        <Fact label={t('requestedOn')} value={format.date(requestedAt)} />
        <Fact label={t('dueBy')} value={format.date(standing.dueAt)} />
        <Text color="soft">{t('pendingHint')}</Text>
        {count > 0 && <Text color="soft">{t('waitsFor', { count })}</Text>}
      </Card>
      <Receipt />
      <Balance balanceVnd={standing.balanceVnd} />
      <Download />
      <Terms role={role} dueAt={standing.dueAt} />
    </Page>
  );
}
