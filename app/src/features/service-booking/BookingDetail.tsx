import type { Booking } from '@multiservice/domain';
import type { ReactElement } from 'react';
import {
  BookingActions,
  BookingBadge,
  useBookingLabels,
  useBookingWords,
} from '../../shared/bookings';
import { useCommon, useFormat } from '../../shared/i18n';
import { useParams } from '../../shared/routes';
import { useUser } from '../../shared/session';
import {
  Callout,
  Card,
  Divider,
  Fact,
  Page,
  Pending,
  Row,
  ServiceMark,
  Text,
} from '../../shared/ui';
import { useBookingQuery } from './api';
import { useStrings } from './strings';

function Particulars({ booking }: { booking: Booking }): ReactElement {
  const t = useStrings();
  const words = useBookingWords();
  const common = useCommon();
  const { money, number, dateTime } = useFormat();
  const { price, when } = useBookingLabels();
  const isCustomer = useUser().role === 'customer';
  const { type, state, units, cancelledBy, cancelReason, note } = booking;
  const place = booking.address ?? booking.premises;
  return (
    <>
      {isCustomer && state === 'requested' && <Callout text={t('waiting')} />}
      <Card>
        <Row
          left={<ServiceMark type={type} />}
          title={booking.title || common(type)}
          detail={(isCustomer ? booking.businessName : booking.customerName) ?? words('erased')}
          right={<BookingBadge state={state} />}
        />
        <Fact label={t('when')} value={when(booking)} />
        {place && <Fact label={t('address')} value={place.address} />}
        {Boolean(note) && <Fact label={common('note')} value={note} />}
        <Fact label={t('requestedAt')} value={dateTime(booking.createdAt)} />
        {cancelledBy && (
          <Fact
            label={t(cancelledBy === 'customer' ? 'cancelledByCustomer' : 'cancelledByProvider')}
            value={cancelReason ?? ''}
          />
        )}
      </Card>
      <Card>
        <Fact label={t('price')} value={price(booking)} />
        <Fact
          label={t('duration')}
          value={t(booking.unit, { count: units, shown: number(units) })}
        />
        <Fact label={words('quantity')} value={number(booking.qty)} />
        <Divider />
        <Fact strong label={common('total')} value={money(booking.totalVnd)} />
        <Text color="muted">{t('paidDirectly')}</Text>
      </Card>
      <BookingActions booking={booking} />
    </>
  );
}

export function BookingDetail(): ReactElement {
  const t = useStrings();
  const query = useBookingQuery(useParams<'BookingDetail'>());
  return (
    <Page title={t('booking')}>
      {query.currentData ? <Particulars booking={query.currentData} /> : <Pending query={query} />}
    </Page>
  );
}
