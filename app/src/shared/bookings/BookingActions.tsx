import type { BodyOf, Booking, routes } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCommon } from '../i18n';
import { useUser } from '../session';
import { tw } from '../theme';
import { Button, ConfirmDialog, ReasonDialog, useShowError } from '../ui';
import { useCancelBookingMutation, useStepBookingMutation } from './api';
import { useBookingWords } from './strings';

function CancelButton({ booking }: { booking: Booking }): ReactElement {
  const words = useBookingWords();
  const [asking, setAsking] = useState(false);
  const [cancel] = useCancelBookingMutation();
  const Ask = booking.cancellation === 'free' ? ConfirmDialog : ReasonDialog;
  return (
    <>
      <Button
        needsConnection
        variant="dangerSoft"
        label={words('cancelBooking')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Ask
          danger
          title={words('cancelTitle')}
          confirmLabel={words('cancelBooking')}
          cancelLabel={words('keep')}
          onConfirm={(reason?: string) => cancel({ bookingId: booking.id, reason }).unwrap()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** What the signed-in side can still do with a booking. */
export function BookingActions({ booking }: { booking: Booking }): ReactElement | null {
  const words = useBookingWords();
  const common = useCommon();
  const showError = useShowError();
  const answers = useUser().role === 'business';
  const [step, { isLoading }] = useStepBookingMutation();
  const stepTo = (state: BodyOf<typeof routes.stepBooking>['state']) => ({
    needsConnection: true,
    disabled: isLoading,
    onPress: () => step({ bookingId: booking.id, state }).unwrap().catch(showError),
  });
  if (booking.endedAt) return null;
  if (answers && booking.state === 'requested')
    return (
      <View style={tw`flex-row gap-2`}>
        <Button
          variant="outline"
          label={common('decline')}
          style={tw`flex-1`}
          {...stepTo('declined')}
        />
        <Button label={common('accept')} style={tw`flex-1`} {...stepTo('confirmed')} />
      </View>
    );
  return (
    <View style={tw`gap-2`}>
      {answers && <Button label={words('complete')} {...stepTo('completed')} />}
      {booking.cancellation !== 'not_allowed' && <CancelButton booking={booking} />}
    </View>
  );
}
