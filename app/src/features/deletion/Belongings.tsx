import { useState, type ReactElement } from 'react';
import { saveFile } from '../../shared/device/files';
import { useFormat } from '../../shared/i18n';
import { useStack } from '../../shared/routes';
import { Button, Card, Fact, Text, useShowError } from '../../shared/ui';
import { usePersonalDataMutation } from './api';
import { useStrings } from './strings';

export function Balance({ balanceVnd }: { balanceVnd: number }): ReactElement | null {
  const t = useStrings();
  const format = useFormat();
  const stack = useStack();
  if (!balanceVnd) return null;
  return (
    <Card>
      <Fact strong label={t('balance')} value={format.money(balanceVnd)} />
      <Text color="soft">{t('balanceHint')}</Text>
      <Button
        compact
        variant="soft"
        icon="bank-outline"
        label={t('withdraw')}
        onPress={() => stack.navigate('Withdraw')}
      />
    </Card>
  );
}

export function Download(): ReactElement {
  const t = useStrings();
  const showError = useShowError();
  const [fetchData] = usePersonalDataMutation();
  const [busy, setBusy] = useState(false);
  const download = async (): Promise<void> => {
    setBusy(true);
    const request = fetchData();
    try {
      const text = JSON.stringify(await request.unwrap(), null, 2);
      await saveFile('multi-service-my-data.json', text, 'application/json');
    } catch (error) {
      showError(error);
    }
    request.reset();
    setBusy(false);
  };
  return (
    <Card>
      <Text color="soft">{t('downloadHint')}</Text>
      <Button
        compact
        needsConnection
        variant="soft"
        icon="download"
        label={t('download')}
        busy={busy}
        onPress={download}
      />
    </Card>
  );
}
