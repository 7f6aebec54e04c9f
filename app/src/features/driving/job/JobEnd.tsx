import type { Order } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommon, useFormat } from '../../../shared/i18n';
import { ReportProblem } from '../../../shared/order-actions';
import { useStack } from '../../../shared/routes';
import { tw } from '../../../shared/theme';
import { Button, Card, Divider, Empty, Fact, Icon, Page, Text } from '../../../shared/ui';
import { Payment } from '../facts';
import { useStrings } from '../strings';

function Paid({ order }: { order: Order }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const { money, distance } = useFormat();
  const pay = money(order.fareVnd + order.deliveryFeeVnd);
  return (
    <>
      <View style={tw`items-center gap-1 py-6`}>
        <View style={tw`mb-3 h-20 w-20 items-center justify-center rounded-full bg-success`}>
          <Icon name="check" size={40} color="white" />
        </View>
        <Text variant="heading" color="white">
          {t('jobDone')}
        </Text>
        <Text variant="amount" color="white">
          +{pay}
        </Text>
        <Text color="pale">{t(order.payMethod === 'cash' ? 'inCash' : 'inWallet')}</Text>
      </View>
      <Card>
        <Payment {...order} shopVnd={0} />
        <Fact label={`${common(order.type)} · ${distance(order.distanceKm)}`} value={pay} />
        <Fact label={t('commission')} value={money(0)} />
        <Divider />
        <Fact strong label={t('youGet')} value={pay} />
        <ReportProblem order={order} />
      </Card>
    </>
  );
}

const CANCELLED_BY = {
  customer: 'customerCancelled',
  provider: 'providerCancelled',
  system: 'systemCancelled',
} as const;

/** A job that is completed, cancelled, or given back by its courier. */
export function JobEnd({ order, isMine }: { order: Order; isMine: boolean }): ReactElement {
  const t = useStrings();
  const stack = useStack();
  const completed = isMine && order.state === 'completed';
  const footer = (
    <>
      <Button label={t('done')} onPress={() => stack.popTo('Tabs', { screen: 'ProviderHome' })} />
      {completed && (
        <Button
          compact
          variant="plain"
          label={t('receipt')}
          onPress={() => stack.navigate('Receipt', { orderId: order.id })}
        />
      )}
    </>
  );
  return (
    <Page navy={completed} footer={footer}>
      <View style={tw`grow justify-center gap-4`}>
        {completed ? (
          <Paid order={order} />
        ) : (
          <Empty
            icon="x-circle"
            title={t(isMine ? CANCELLED_BY[order.cancelledBy ?? 'system'] : 'givenBack')}
            hint={order.cancelReason ?? undefined}
          />
        )}
      </View>
    </Page>
  );
}
