import { OFFER_MS, OFFER_RADIUS_M, SECOND_MS, type Order } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { nameOf } from '../../shared/address-picker';
import { DutyCard } from '../../shared/duty';
import { useCommon, useFormat } from '../../shared/i18n';
import { TripMap } from '../../shared/map';
import { useStack } from '../../shared/routes';
import { useUser } from '../../shared/session';
import { tw } from '../../shared/theme';
import { Avatar, Button, Card, Empty, Page, Rating, Row, ServiceMark, Text } from '../../shared/ui';
import { nextStopOf, stageOf } from './job/stages';
import { DemoPin } from './position/DemoPin';
import { OwnMarker } from './position/OwnMarker';
import { SharingNote } from './position/SharingNote';
import { signalSlice } from './position/slices';
import { useLocate } from './position/use-locate';
import { useStrings } from './strings';
import { useWork } from './use-work';

function Identity(): ReactElement {
  const common = useCommon();
  const { name, provider } = useUser();
  const { vehicleClass, plate, ratingAvg = 0, ratingCount = 0 } = provider ?? {};
  return (
    <View style={tw`flex-row items-center gap-3 pt-3`}>
      <Avatar name={name} />
      <View style={tw`flex-1`}>
        <Text variant="barTitle" numberOfLines={1}>
          {name}
        </Text>
        <Text color="muted" numberOfLines={1}>
          {vehicleClass && common(vehicleClass)} · {plate}
        </Text>
      </View>
      <Rating average={ratingAvg} count={ratingCount} />
    </View>
  );
}

function JobCard({ order }: { order: Order }): ReactElement {
  const t = useStrings();
  const stack = useStack();
  const { money } = useFormat();
  const { point } = nextStopOf(order);
  return (
    <Card>
      <Text variant="overline" color="muted">
        {t(order.providerReleased ? 'reportedJob' : 'currentJob')}
      </Text>
      <Row
        left={<ServiceMark type={order.type} />}
        title={t(stageOf(order).title)}
        detail={point ? nameOf(point) : undefined}
        right={
          <Text variant="cardTitle" color="price">
            {money(order.fareVnd + order.deliveryFeeVnd)}
          </Text>
        }
        style={tw`py-0`}
      />
      <Button
        variant={order.providerReleased ? 'soft' : 'primary'}
        label={t('openJob')}
        onPress={() => stack.navigate('ProviderJob', { orderId: order.id })}
      />
    </Card>
  );
}

function Standby(): ReactElement {
  const t = useStrings();
  const located = useSelector(signalSlice.selectors.located);
  const terms = { km: OFFER_RADIUS_M / 1000, seconds: OFFER_MS / SECOND_MS };
  return (
    <Card style={tw`grow gap-0 overflow-hidden p-0`}>
      <Row icon="radio" title={t('waiting')} detail={t('waitingHint', terms)} style={tw`p-4`} />
      {located && (
        <View style={tw`min-h-44 grow`}>
          <TripMap>
            <OwnMarker />
          </TripMap>
        </View>
      )}
    </Card>
  );
}

export function ProviderHome(): ReactElement {
  const t = useStrings();
  const locator = useLocate();
  const { online, job, orders, onDuty } = useWork();
  return (
    <Page header={<Identity />}>
      <DutyCard locate={locator.locate} />
      <SharingNote locator={locator} />
      {orders.map((order) => (
        <JobCard key={order.id} order={order} />
      ))}
      {online && !job && <Standby />}
      <DemoPin locator={locator} />
      {!onDuty && <Empty icon="moon" title={t('resting')} hint={t('restingHint')} />}
      {locator.question}
    </Page>
  );
}
