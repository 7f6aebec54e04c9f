import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '../theme';
import { IconButton } from './Button';
import { useStrings } from './strings';
import { Text } from './Text';
import { showToast } from './toast';

interface Props {
  label: string;
  value: string;
  /** What is copied, when that is not the value as shown. */
  copied?: string;
}

/** A value that is meant for another app, such as a bank's. */
export function CopyFact({ label, value, copied = value }: Props): ReactElement {
  const t = useStrings();
  const copy = async (): Promise<void> => {
    if (await setStringAsync(copied)) showToast(t('copied'));
  };
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <View style={tw`flex-1`}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text selectable variant="cardTitle">
          {value}
        </Text>
      </View>
      <IconButton icon="copy" color="price" label={t('copy', { name: label })} onPress={copy} />
    </View>
  );
}
