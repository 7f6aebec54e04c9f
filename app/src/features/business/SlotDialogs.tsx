import {
  isBookedByDates,
  shiftDate,
  slotCapacity,
  timeOfDay,
  vietnamMoment,
  type Offering,
  type Slot,
} from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { newId } from '../../shared/device';
import { TextField, useZodForm } from '../../shared/form';
import { showToast } from '../../shared/ui';
import { useAddSlotsMutation, useResizeSlotMutation } from './api';
import { FormDialog } from './FormDialog';
import { useStrings } from './strings';

const sized = z.object({ capacity: slotCapacity });
const overnight = sized.extend({ from: timeOfDay, to: timeOfDay });
const sameDay = overnight.refine(({ from, to }) => from < to, {
  path: ['to'],
  error: 'end_before_start',
});

interface OpenProps {
  offering: Offering;
  dates: string[];
  onClose: () => void;
}

/** Opens the same slot on each of the dates. */
export function OpenSlotsDialog({ offering, dates, onClose }: OpenProps): ReactElement {
  const t = useStrings();
  const [addSlots] = useAddSlotsMutation();
  const [days] = useState(() => dates.map((date) => ({ date, id: newId() })));
  const byDates = isBookedByDates(offering.type);
  const form = useZodForm(byDates ? overnight : sameDay, {
    from: byDates ? '14:00' : '08:00',
    to: '12:00',
    capacity: '1',
  });
  const save = async ({ from, to, capacity }: z.output<typeof overnight>): Promise<void> => {
    const slots = days.map(({ date, id }) => ({
      id,
      capacity,
      start: vietnamMoment(date, from).toISOString(),
      end: vietnamMoment(byDates ? shiftDate(date, 1) : date, to).toISOString(),
    }));
    await addSlots({ offeringId: offering.id, slots }).unwrap();
    showToast(t('opened'));
  };
  return (
    <FormDialog
      title={t('openFor', { count: days.length })}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <TextField control={form.control} name="from" label={t('from')} />
      <TextField
        control={form.control}
        name="to"
        label={t('to')}
        hint={byDates ? t('endsNextDay') : undefined}
      />
      <TextField
        control={form.control}
        name="capacity"
        label={t('capacity')}
        hint={t('capacityHint')}
        inputMode="numeric"
      />
    </FormDialog>
  );
}

export function ResizeSlotDialog({
  slot,
  title,
  onClose,
}: {
  slot: Slot;
  title: string;
  onClose: () => void;
}): ReactElement {
  const t = useStrings();
  const [resize] = useResizeSlotMutation();
  const form = useZodForm(sized, { capacity: slot.capacity });
  return (
    <FormDialog
      title={title}
      form={form}
      onSave={(values) => resize({ ...values, slotId: slot.id }).unwrap()}
      onClose={onClose}
    >
      <TextField control={form.control} name="capacity" label={t('capacity')} inputMode="numeric" />
    </FormDialog>
  );
}
