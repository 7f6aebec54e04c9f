import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { saveFile } from '../../shared/device/files';
import { tw } from '../../shared/theme';
import { Button, Card, showToast, Text, useShowError } from '../../shared/ui';
import { PUBLIC_PAGE_URL as url } from './public-address';
import { useStrings } from './strings';

export function ReceiptCode({ code }: { code: string }): ReactElement {
  const t = useStrings();
  const showError = useShowError();
  const copy = async (): Promise<void> =>
    (await setStringAsync(code)) ? showToast(t('copied')) : showToast(t('notCopied'), 'danger');
  const save = (): Promise<void> =>
    saveFile('multi-service-receipt.txt', t('receiptFile', { code, url }), 'text/plain');
  const actions = [
    { icon: 'copy', label: t('copy'), run: copy },
    { icon: 'download', label: t('saveCode'), run: save },
  ] as const;
  return (
    <Card>
      <Text variant="cardTitle">{t('receiptCode')}</Text>
      <View style={tw`rounded-xl bg-chip px-2 py-3`}>
        <Text selectable style={tw`text-center text-xl font-bold tracking-wide`}>
          {code}
        </Text>
      </View>
      <Text color="soft">{t('receiptHint', { url })}</Text>
      <View style={tw`flex-row gap-3`}>
        {actions.map(({ run, ...look }) => (
          <Button
            key={look.icon}
            compact
            variant="soft"
            onPress={() => run().catch(showError)}
            style={tw`flex-1`}
            {...look}
          />
        ))}
      </View>
    </Card>
  );
}
