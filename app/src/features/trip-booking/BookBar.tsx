import type { PayMethod } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { UnsavedGuard } from '../../shared/form';
import { useFormat } from '../../shared/i18n';
import { PayChoice, usePlaceOrder } from '../../shared/ordering';
import { tw } from '../../shared/theme';
import { Button, IconButton } from '../../shared/ui';
import { useParcel, type DetailsForm, type TripDetails } from './details-form';
import { Failure } from './Failure';
import { useStrings } from './strings';
import type { Stop, Trip } from './use-trip';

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
  const lacksParcel = !useParcel(form) && form.getValues('type') === 'goods';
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
      {lacksParcel ? (
        <Button needsConnection label={t('addParcel')} onPress={() => onEdit('details')} />
      ) : (
        <Button
          needsConnection
          label={totalVnd === undefined ? t('book') : t('bookAt', { fare: format.money(totalVnd) })}
          disabled={totalVnd === undefined}
          busy={isSubmitting}
          onPress={() => form.handleSubmit(book, () => onEdit('details'))()}
        />
      )}
      {guard}
    </>
  );
}
