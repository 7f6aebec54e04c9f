import { MAX_PAGE_SIZE, type Booking } from '@multiservice/domain';
import { useEffect, useState, type ReactElement } from 'react';
import {
  BookingActions,
  BookingRow,
  DayPicker,
  useBookingsInfiniteQuery,
  useBookingWords,
  type DayMark,
} from '../../shared/bookings';
import { DutyCard, useTodaysPass } from '../../shared/duty';
import { useCommon } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Card, ChoiceGroup, Fact, itemsOf, List, Page } from '../../shared/ui';
import { useStrings } from './strings';

type Shown = 'upcoming' | 'byDate' | 'all';

const requestsFirst = (a: Booking, b: Booking): number =>
  Number(b.state === 'requested') - Number(a.state === 'requested') ||
  a.startsAt.localeCompare(b.startsAt);

function BookingCard({ booking }: { booking: Booking }): ReactElement {
  const common = useCommon();
  const words = useBookingWords();
  return (
    <Card style={tw`gap-2 pt-2`}>
      <BookingRow booking={booking} />
      <Fact label={common('customer')} value={booking.customerName ?? words('erased')} />
      <Fact label={words('quantity')} value={String(booking.qty)} />
      <BookingActions key={booking.id} booking={booking} />
    </Card>
  );
}

export function BusinessCalendar(): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const today = useTodaysPass().pass?.date;
  const [shown, setShown] = useState<Shown>('upcoming');
  const [picked, setPicked] = useState<string>();
  const query = useBookingsInfiniteQuery(
    shown === 'all' ? {} : { only: 'active', limit: MAX_PAGE_SIZE },
  );
  // Unfinished bookings are sorted by date here, so every page of them is needed.
  const { fetchNextPage } = query;
  const needsMore = shown !== 'all' && query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage]);

  const day = shown === 'byDate' ? (picked ?? today) : undefined;
  const bookings = itemsOf(query.currentData);
  const marks: Record<string, DayMark> = Object.fromEntries(
    bookings.map(({ startDate }) => [startDate, { marked: true }]),
  );
  const onDay = ({ startDate, endDate }: Booking): boolean =>
    !day || (startDate <= day && day <= (endDate ?? startDate));
  const header = (
    <>
      <DutyCard />
      <ChoiceGroup<Shown>
        label={t('show')}
        value={shown}
        onChange={setShown}
        options={[
          { value: 'upcoming', label: t('upcoming') },
          { value: 'byDate', label: t('byDate') },
          { value: 'all', label: common('all') },
        ]}
      />
      {day && (
        <DayPicker
          opensOn={day}
          freeFrom={today}
          marks={{ ...marks, [day]: { ...marks[day], selected: true } }}
          onPick={setPicked}
        />
      )}
    </>
  );
  return (
    <Page title={t('calendar')} scroll={false}>
      <List
        query={query}
        header={header}
        items={shown === 'all' ? bookings : bookings.filter(onDay).sort(requestsFirst)}
        renderItem={(booking) => <BookingCard booking={booking} />}
        empty={{ icon: 'calendar', title: t('noBookings'), hint: t('noBookingsHint') }}
      />
    </Page>
  );
}
