import type { Booking, BookingState } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommon, useFormat } from '../i18n';
import { useStack } from '../routes';
import { tw } from '../theme';
import { Badge, Row, ServiceMark, Text, type Tone } from '../ui';
import { useBookingLabels } from './labels';
import { useBookingWords } from './strings';

const TONES: Record<BookingState, Tone> = {
  requested: 'warning',
  confirmed: 'info',
  completed: 'success',
  declined: 'danger',
  cancelled: 'neutral',
};

export const BookingBadge = ({ state }: { state: BookingState }): ReactElement => (
  <Badge label={useBookingWords()(state)} tone={TONES[state]} style={tw`self-auto`} />
);

/** One line of a list, which opens the booking. */
export function BookingRow({ booking }: { booking: Booking }): ReactElement {
  const stack = useStack();
  const common = useCommon();
  const { money } = useFormat();
  const { when } = useBookingLabels();
  return (
    <Row
      left={<ServiceMark type={booking.type} />}
      title={booking.title || common(booking.type)}
      detail={when(booking)}
      right={
        <View style={tw`items-end gap-1`}>
          <Text variant="label">{money(booking.totalVnd)}</Text>
          <BookingBadge state={booking.state} />
        </View>
      }
      onPress={() => stack.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}
