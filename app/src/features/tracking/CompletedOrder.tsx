import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommon, useFormat } from '../../shared/i18n';
import { RateOrder, ReportProblem } from '../../shared/order-actions';
import { useStack } from '../../shared/routes';
import { tw } from '../../shared/theme';
import { Button, Card, Divider, Icon, Page, Stars, Text } from '../../shared/ui';
import { Driver, Summary, type OrderProps } from './parts';
import { useStrings } from './strings';

/** What there is to pay, then the stars and the way to the receipt. */
export function CompletedOrder({ order }: OrderProps): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const stack = useStack();
  const receipt = (
    <Button
      variant={order.rating ? 'primary' : 'soft'}
      icon="file-text"
      label={t('receipt')}
      onPress={() => stack.replace('Receipt', { orderId: order.id })}
    />
  );
  return (
    <Page title={common(order.type)} footer={receipt}>
      <View style={tw`items-center gap-1`}>
        <View style={tw`mb-1 h-14 w-14 items-center justify-center rounded-full bg-success-tint`}>
          <Icon name="check" size={28} color="success" />
        </View>
        <Text variant="heading">{common('completed')}</Text>
        <Text variant="amount" color="price">
          {format.money(order.totalVnd)}
        </Text>
        <Text color="soft">{t(order.payMethod === 'cash' ? 'payCash' : 'paidByWallet')}</Text>
      </View>
      <Card>
        <Driver order={order} />
        <Summary order={order} hidePrice />
        <Divider />
        <RateOrder order={order} />
        {order.rating !== null && (
          <View style={tw`flex-row items-center justify-between`}>
            <Text color="soft">{t('yourRating')}</Text>
            <Stars value={order.rating} />
          </View>
        )}
      </Card>
      <ReportProblem order={order} />
    </Page>
  );
}
