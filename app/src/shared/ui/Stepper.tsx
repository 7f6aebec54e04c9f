import { MAX_QUANTITY } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '../theme';
import { IconButton } from './Button';
import { useStrings } from './strings';
import { Text } from './Text';

interface Props {
  /** What is counted. The buttons read "More: name" and "Fewer: name". */
  name: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

export function Stepper({
  name,
  value,
  onChange,
  min = 1,
  max = MAX_QUANTITY,
}: Props): ReactElement {
  const t = useStrings();
  return (
    <View style={tw`flex-row items-center justify-between rounded-full bg-chip`}>
      <IconButton
        icon="minus"
        color="price"
        label={t('fewer', { name })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="cardTitle" aria-live="polite" style={tw`min-w-6 text-center`}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        color="price"
        label={t('more', { name })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
