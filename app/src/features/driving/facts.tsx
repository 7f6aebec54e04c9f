// What an offer and a job both show.
import type { Order } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommon, useFormat } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Icon, Row, Text } from '../../shared/ui';
import { useStrings } from './strings';

interface StopProps {
  kind: 'pickup' | 'dropoff';
  caption: string;
  title: string;
  detail?: string;
  /** Draws the line down to the next stop. */
  joined?: boolean;
}

export const Stop = ({ kind, caption, title, detail, joined }: StopProps): ReactElement => (
  <View accessible style={tw`shrink grow flex-row gap-3`}>
    <View style={tw`items-center pt-0.5`}>
      <View style={tw`h-3 w-3 rounded-full bg-${kind}`} />
      {joined && <View style={tw`mt-1 w-0.5 flex-1 rounded-full bg-line`} />}
    </View>
    <View style={[tw`flex-1 gap-0.5`, joined && tw`pb-4`]}>
      <Text variant="caption" color="muted" style={tw`font-semibold`}>
        {caption}
      </Text>
      <Text variant="cardTitle">{title}</Text>
      {Boolean(detail) && <Text color="soft">{detail}</Text>}
    </View>
  </View>
);

interface PaymentProps extends Pick<Order, 'payMethod' | 'totalVnd'> {
  /** What a courier has yet to pay the shop, if the order is for cash. */
  shopVnd: number;
}

export function Payment({ payMethod, totalVnd, shopVnd }: PaymentProps): ReactElement {
  const t = useStrings();
  const { money } = useFormat();
  const isCash = payMethod === 'cash';
  const tone = isCash ? 'warning' : 'success';
  return (
    <View accessible style={tw`flex-row items-center gap-3 rounded-xl px-4 py-3 bg-${tone}-tint`}>
      <Icon name={isCash ? 'cash' : 'check-circle'} color={tone} />
      <View style={tw`flex-1`}>
        {isCash && shopVnd > 0 && (
          <Text variant="cardTitle" color={tone}>
            {t('payShop', { amount: money(shopVnd) })}
          </Text>
        )}
        <Text variant="cardTitle" color={tone}>
          {isCash ? t('collect', { amount: money(totalVnd) }) : t('paid')}
        </Text>
      </View>
    </View>
  );
}

type Parcel = Pick<Order, 'packageSize' | 'weightKg'> & Partial<Pick<Order, 'recipientName'>>;

export function ParcelRow({ packageSize, weightKg, recipientName }: Parcel): ReactElement | null {
  const t = useStrings();
  const common = useCommon();
  const { number } = useFormat();
  if (!packageSize) return null;
  return (
    <Row
      icon="package"
      title={t('parcel', { size: common(packageSize), weight: number(weightKg ?? 0) })}
      detail={recipientName ? t('recipient', { name: recipientName }) : undefined}
      style={tw`py-0`}
    />
  );
}
