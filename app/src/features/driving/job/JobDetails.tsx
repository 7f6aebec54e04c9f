import { isUnderWay, type Order, type Point } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { nameOf, restOf } from '../../../shared/address-picker';
import { useCommon } from '../../../shared/i18n';
import { CallButton, CancelOrder, ChatButton, ReportProblem } from '../../../shared/order-actions';
import { useUser } from '../../../shared/session';
import { tw } from '../../../shared/theme';
import { Avatar, Button, Callout, Divider, Text, useShowError } from '../../../shared/ui';
import { ParcelRow, Payment, Stop } from '../facts';
import { useStrings } from '../strings';
import { mapsLink } from '../../../shared/device';
import { nextStopOf } from './stages';

function NavigateButton({ to }: { to: Point }): ReactElement {
  const t = useStrings();
  const showError = useShowError();
  const { provider } = useUser();
  return (
    <Button
      compact
      variant="outline"
      icon="navigation"
      label={t('navigate')}
      onPress={() => Linking.openURL(mapsLink(to, provider?.vehicleClass)).catch(showError)}
    />
  );
}

function Stops({ order }: { order: Order }): ReactElement | null {
  const t = useStrings();
  const { kind, point } = nextStopOf(order);
  const later = kind === 'pickup' ? order.dropoff : null;
  const shop = kind === 'pickup' ? order.merchant?.name : undefined;
  if (!point) return null;
  return (
    <View>
      <View style={tw`flex-row gap-3`}>
        <View style={tw`flex-1`}>
          <Stop
            kind={kind}
            joined={later !== null}
            caption={t(kind)}
            title={shop ?? nameOf(point)}
            detail={shop ? point.address : restOf(point)}
          />
        </View>
        <View>
          <NavigateButton to={point} />
        </View>
      </View>
      {later && <Stop kind="dropoff" caption={t('dropoff')} title={nameOf(later)} />}
    </View>
  );
}

export function JobDetails({ order }: { order: Order }): ReactElement {
  const common = useCommon();
  const name = order.customer?.name ?? common('customer');
  return (
    <>
      <Stops order={order} />
      <Payment {...order} shopVnd={isUnderWay(order.state) ? 0 : order.itemsTotalVnd} />
      {order.note !== '' && <Callout tone="neutral" icon="message-square" text={order.note} />}
      <ParcelRow {...order} />
      {order.items.map((item, line) => (
        <Text key={line} color="soft">
          {item.qty} × {item.name}
        </Text>
      ))}
      <Divider />
      <View style={tw`flex-row flex-wrap items-center gap-2`}>
        <View style={tw`min-w-28 flex-1 flex-row items-center gap-2`}>
          <Avatar name={name} size={36} />
          <Text variant="label" numberOfLines={2} style={tw`flex-1`}>
            {name}
          </Text>
        </View>
        <ChatButton order={order} />
        <CallButton order={order} />
      </View>
      <CancelOrder order={order} style={tw`min-w-40 self-center`} />
      <ReportProblem order={order} />
    </>
  );
}
