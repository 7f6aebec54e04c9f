import {
  BOOKED_TYPES,
  offeringFields,
  unitsOf,
  type BookedType,
  type Offering,
  type Unit,
} from '@multiservice/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useBookingWords } from '../../shared/bookings';
import { newId } from '../../shared/device';
import { AmountField, ChoiceField, TextField, useZodForm } from '../../shared/form';
import { useCommon } from '../../shared/i18n';
import { useUser } from '../../shared/session';
import { useCreateOfferingMutation, useEditOfferingMutation } from './api';
import { FormDialog } from './FormDialog';
import { useStrings } from './strings';

const USUAL_UNIT: Record<BookedType, Unit> = {
  car_rental: 'day',
  housekeeping: 'hour',
  medical: 'visit',
  hotel: 'night',
  travel: 'trip',
};

/** Edits an offering or, without one, adds it. */
export function OfferingDialog({
  offering,
  onClose,
}: {
  offering?: Offering;
  onClose: () => void;
}): ReactElement {
  const t = useStrings();
  const words = useBookingWords();
  const common = useCommon();
  const { provider } = useUser();
  const types = BOOKED_TYPES.filter((type) => provider?.serviceTypes.includes(type));
  const [id] = useState(newId);
  const [create] = useCreateOfferingMutation();
  const [edit] = useEditOfferingMutation();
  const form = useZodForm(
    offeringFields,
    offering ?? { type: types[0], title: '', priceVnd: '', description: '' },
  );
  const { control, setValue } = form;
  const type = useWatch({ control, name: 'type' });
  useEffect(() => {
    if (!offering) setValue('unit', USUAL_UNIT[type]);
  }, [offering, type, setValue]);
  return (
    <FormDialog
      title={t(offering ? 'editOffering' : 'add')}
      form={form}
      onSave={(values) =>
        (offering
          ? edit({ ...values, offeringId: offering.id })
          : create({ ...values, id })
        ).unwrap()
      }
      onClose={onClose}
    >
      {!offering && (
        <ChoiceField
          control={control}
          name="type"
          label={t('service')}
          options={types.map((value) => ({ value, label: common(value) }))}
        />
      )}
      <TextField control={control} name="title" label={t('title')} />
      <AmountField control={control} name="priceVnd" label={t('price')} />
      <ChoiceField
        control={control}
        name="unit"
        label={t('unit')}
        options={unitsOf(type).map((value) => ({ value, label: words(value) }))}
      />
      <TextField control={control} name="description" label={t('description')} multiline />
    </FormDialog>
  );
}
