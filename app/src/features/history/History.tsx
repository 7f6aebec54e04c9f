import {
  isActive,
  ORDER_TYPES,
  SERVICE_TYPES,
  type Order,
  type ServiceType,
} from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { nameOf } from '../../shared/address-picker';
import { BookingRow } from '../../shared/bookings';
import { useCommon, useFormat } from '../../shared/i18n';
import { openOrderOrBooking, useStack } from '../../shared/routes';
import { useUser } from '../../shared/session';
import { tw } from '../../shared/theme';
import { Badge, Card, ChoiceGroup, List, Page, Row, ServiceMark, Text } from '../../shared/ui';
import { useStrings } from './strings';
import { useHistory, type Entry } from './use-history';

function OrderRow({ order }: { order: Order }): ReactElement {
  const common = useCommon();
  const { money, dateTime } = useFormat();
  const stack = useStack();
  const { role } = useUser();
  const { id: orderId, type, state, merchant, dropoff } = order;
  const active = isActive(state);
  return (
    <Row
      left={<ServiceMark type={type} />}
      title={merchant?.name ?? (dropoff ? nameOf(dropoff) : common(type))}
      detail={dateTime(order.createdAt)}
      right={
        <View style={tw`items-end gap-1`}>
          <Text variant="label">
            {money(role === 'driver' ? order.totalVnd - order.itemsTotalVnd : order.totalVnd)}
          </Text>
          <Badge
            label={common(state)}
            tone={active ? 'info' : state === 'completed' ? 'success' : 'neutral'}
            style={tw`self-end`}
          />
        </View>
      }
      onPress={() =>
        active
          ? openOrderOrBooking(stack, role, { orderId })
          : stack.navigate('Receipt', { orderId })
      }
    />
  );
}

const renderEntry = (entry: Entry): ReactElement => (
  <Card style={tw`py-2`}>
    {'version' in entry ? <OrderRow order={entry} /> : <BookingRow booking={entry} />}
  </Card>
);

export function History(): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const [type, setType] = useState<ServiceType | null>(null);
  const types = useUser().role === 'customer' ? SERVICE_TYPES : ORDER_TYPES;
  const options = [null, ...types].map((value) => ({ value, label: common(value ?? 'all') }));
  return (
    <Page
      title={t('history')}
      scroll={false}
      header={
        <ChoiceGroup strip label={t('service')} options={options} value={type} onChange={setType} />
      }
    >
      <List
        query={useHistory(type)}
        renderItem={renderEntry}
        empty={{ icon: 'clock', title: t('empty'), hint: t('emptyHint') }}
      />
    </Page>
  );
}
