import { PAY_METHODS, type PayMethod } from '@multiservice/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWalletQuery } from '../api';
import { useCommon, useFormat } from '../i18n';
import { useStack } from '../routes';
import { tw } from '../theme';
import { Button, Icon, Tap, Text } from '../ui';
import { useStrings } from './strings';

const ICONS = { cash: 'cash', wallet: 'wallet-outline' } as const;

interface MethodProps {
  method: PayMethod;
  detail: string | undefined;
  selected: boolean;
  onPress: () => void;
}

function Method({ method, detail, selected, onPress }: MethodProps): ReactElement {
  const name = useCommon()(method);
  const color = selected ? 'price' : 'soft';
  return (
    <Tap
      role="radio"
      aria-label={detail ? `${name}, ${detail}` : name}
      aria-checked={selected}
      onPress={onPress}
      style={[
        tw`flex-1 flex-row items-center justify-center gap-2 rounded-xl border px-2`,
        selected ? tw`border-primary bg-blue-50` : tw`border-line bg-white`,
      ]}
    >
      <Icon name={ICONS[method]} size={20} color={color} />
      <View style={tw`shrink`}>
        <Text variant="label" color={color} numberOfLines={1}>
          {name}
        </Text>
        {detail && (
          <Text variant="caption" color={color} numberOfLines={1} style={tw`-mt-0.5`}>
            {detail}
          </Text>
        )}
      </View>
    </Tap>
  );
}

interface Props {
  value: PayMethod;
  onChange: (method: PayMethod) => void;
  /** Once it is known, a wallet that cannot cover it says so and offers a top-up. */
  totalVnd: number | undefined;
  /** At the end of the row. */
  children?: ReactNode;
}

/** Cash or wallet, with the wallet's balance. */
export function PayChoice({ value, onChange, totalVnd = 0, children }: Props): ReactElement {
  const t = useStrings();
  const format = useFormat();
  const stack = useStack();
  const balanceVnd = useWalletQuery().data?.balanceVnd;
  const known = balanceVnd !== undefined;
  const shortVnd = known && value === 'wallet' ? totalVnd - balanceVnd : 0;
  return (
    <View style={tw`gap-2`}>
      {shortVnd > 0 && (
        <View style={tw`flex-row items-center gap-2 rounded-xl bg-warning-tint pl-3`}>
          <Text color="warning" style={tw`flex-1 font-medium`}>
            {t('short', { amount: format.money(shortVnd) })}
          </Text>
          <Button
            compact
            variant="plain"
            label={t('topUp')}
            onPress={() => stack.navigate('TopUp')}
          />
        </View>
      )}
      <View style={tw`flex-row gap-2`}>
        <View role="radiogroup" aria-label={t('payWith')} style={tw`flex-1 flex-row gap-2`}>
          {PAY_METHODS.map((method) => (
            <Method
              key={method}
              method={method}
              detail={known && method === 'wallet' ? format.money(balanceVnd) : undefined}
              selected={method === value}
              onPress={() => onChange(method)}
            />
          ))}
        </View>
        {children}
      </View>
    </View>
  );
}
