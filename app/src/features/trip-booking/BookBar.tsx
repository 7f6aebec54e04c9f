import type { PayMethod } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { errorText, refusalOf } from '../../shared/api';
import { UnsavedGuard } from '../../shared/form';
import { useFormat, useUiLanguage } from '../../shared/i18n';
import { PayChoice, usePlaceOrder } from '../../shared/ordering';
import { useStack } from '../../shared/routes';
import { tw } from '../../shared/theme';
import { Button, Callout, IconButton } from '../../shared/ui';
import type { DetailsForm, TripDetails } from './details-form';
import { useStrings } from './strings';
import type { Stop, Trip } from './use-trip';

function Failure({ error }: { error: unknown }): ReactElement {
  const t = useStrings();
  const stack = useStack();
  const language = useUiLanguage();
  const orderId = refusalOf(error)?.details?.orderId;
  return (
    <Callout tone="danger" text={errorText(error, language)}>
      {typeof orderId === 'string' && (
        <Button
          compact
          variant="outline"
          label={t('showRide')}
          onPress={() => stack.navigate('Tracking', { orderId })}
        />
      )}
    </Callout>
  );
}

interface Props {
  trip: Trip;
  form: DetailsForm;
  onEdit: (part: Stop | 'details') => void;
}

/** Payment and the Book button, which leads to whatever is still missing. */
export function BookBar({ trip, form, onEdit }: Props): ReactElement {
  const t = useStrings();
  const format = useFormat();
  const placeOrder = usePlaceOrder();
  const [payMethod, setPayMethod] = useState<PayMethod>('cash');
  const [failure, setFailure] = useState<{ error: unknown; choices: string }>();
  const hasNote = Boolean(useWatch({ control: form.control, name: 'note' }));
  const { isDirty, isSubmitting } = form.formState;
  const { pickup, dropoff, vehicleClass, totalVnd } = trip;
  const choices = JSON.stringify([pickup, dropoff, vehicleClass, payMethod]);

  const guard = <UnsavedGuard when={isDirty && !isSubmitting} />;
  if (!pickup || !dropoff)
    return (
      <>
        <Button
          needsConnection
          label={t(dropoff ? 'choosePickup' : 'chooseDropoff')}
          onPress={() => onEdit(dropoff ? 'pickup' : 'dropoff')}
        />
        {guard}
      </>
    );

  const book = async (details: TripDetails): Promise<void> => {
    if (totalVnd === undefined) return;
    setFailure(undefined);
    await placeOrder({ ...details, pickup, dropoff, vehicleClass, payMethod, totalVnd }).catch(
      (error: unknown) => setFailure({ error, choices }),
    );
  };
  return (
    <>
      {failure?.choices === choices && <Failure error={failure.error} />}
      <PayChoice value={payMethod} onChange={setPayMethod} totalVnd={totalVnd}>
        <IconButton
          icon="edit-3"
          label={t('noteTitle')}
          color={hasNote ? 'price' : 'soft'}
          onPress={() => onEdit('details')}
          style={[tw`rounded-xl border`, hasNote ? tw`border-primary bg-blue-50` : tw`border-line`]}
        />
      </PayChoice>
      <Button
        needsConnection
        label={totalVnd === undefined ? t('book') : t('bookAt', { fare: format.money(totalVnd) })}
        disabled={totalVnd === undefined}
        busy={isSubmitting}
        onPress={() => form.handleSubmit(book, () => onEdit('details'))()}
      />
      {guard}
    </>
  );
}
