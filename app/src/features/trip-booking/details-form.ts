import { orderNote, parcel, type TripType } from '@multiservice/domain';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useZodForm, type ZodForm } from '../../shared/form';

const details = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['ride', 'private_driver']), note: orderNote }),
  parcel.extend({ type: z.literal('goods'), note: orderNote }),
]);

export type TripDetails = z.output<typeof details>;
export type DetailsForm = ZodForm<z.input<typeof details>, TripDetails>;

const NO_PARCEL = {
  packageSize: 'small',
  weightKg: '',
  recipientName: '',
  recipientPhone: '',
} as const;

/** What is typed for a trip: a note and, for goods, the parcel and its recipient. */
export const useDetailsForm = (type: TripType): DetailsForm =>
  useZodForm(details, type === 'goods' ? { type, note: '', ...NO_PARCEL } : { type, note: '' });

/** The parcel, once all of it has been typed correctly. */
export const useParcel = ({ control }: DetailsForm): z.output<typeof parcel> | undefined =>
  parcel.safeParse(useWatch({ control })).data;
