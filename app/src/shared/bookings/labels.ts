import { vietnamDate, vietnamMoment, type Booking, type Offering } from '@multiservice/domain';
import { useFormat } from '../i18n';
import { useBookingWords } from './strings';

interface Labels {
  price: (priced: Pick<Offering, 'priceVnd' | 'unit'>) => string;
  day: (date: string) => string;
  hours: (start: string, end: string) => string;
  when: (booking: Booking) => string;
}

export function useBookingLabels(): Labels {
  const words = useBookingWords();
  const { money, date, time, dateTime } = useFormat();
  const day: Labels['day'] = (calendarDate) => date(vietnamMoment(calendarDate));
  const hours: Labels['hours'] = (start, end) =>
    `${time(start)} – ${vietnamDate(start) === vietnamDate(end) ? time(end) : dateTime(end)}`;
  return {
    price: ({ priceVnd, unit }) => `${money(priceVnd)} / ${words(unit)}`,
    day,
    hours,
    when: ({ startDate, endDate, startsAt, endsAt }) =>
      endDate
        ? `${day(startDate)} – ${day(endDate)}`
        : `${day(startDate)}, ${hours(startsAt, endsAt)}`,
  };
}
