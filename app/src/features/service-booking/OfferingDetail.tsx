import {
  bookingRequest,
  bookingTotal,
  MAX_QUANTITY,
  point,
  unitsIn,
  type ReplyOf,
  type routes,
} from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { AddressField } from '../../shared/address-picker';
import { useBookingLabels, useBookingWords, useOfferingQuery } from '../../shared/bookings';
import { newId } from '../../shared/device';
import { TextField, useZodForm } from '../../shared/form';
import { useCommon, useFormat } from '../../shared/i18n';
import { useParams, useStack } from '../../shared/routes';
import { gradients, tw } from '../../shared/theme';
import {
  Button,
  Callout,
  Card,
  Fact,
  Page,
  Pending,
  Row,
  ServiceMark,
  Stepper,
  Text,
} from '../../shared/ui';
import { useCreateBookingMutation } from './api';
import { chosenSlots, placesLeft, type Choice } from './choice';
import { useStrings } from './strings';
import { WhenPicker } from './WhenPicker';

type Offered = ReplyOf<typeof routes.offering>;

const details = z.object({ note: bookingRequest.shape.note, address: point.optional() });
const homeVisit = details.refine(({ address }) => address, {
  path: ['address'],
  error: 'required',
});

function About({ offering }: { offering: Offered }): ReactElement {
  const { price } = useBookingLabels();
  const { type, business, description } = offering;
  return (
    <Card style={tw`gap-1 pt-2`}>
      <Row
        left={<ServiceMark type={type} />}
        title={business.name}
        detail={business.premises.address}
      />
      {Boolean(description) && <Text color="soft">{description}</Text>}
      <Text variant="cardTitle" color="price">
        {price(offering)}
      </Text>
    </Card>
  );
}

function BookingForm({ offering }: { offering: Offered }): ReactElement {
  const t = useStrings();
  const words = useBookingWords();
  const common = useCommon();
  const { money } = useFormat();
  const stack = useStack();
  const [createBooking] = useCreateBookingMutation();
  const [id] = useState(newId);
  const [choice, setChoice] = useState<Choice>({});
  const [qty, setQty] = useState(1);
  const comesHome = offering.type === 'housekeeping';
  const form = useZodForm(comesHome ? homeVisit : details, { note: '' });

  const slots = chosenSlots(offering, choice);
  const totalVnd = bookingTotal(offering.priceVnd, qty, unitsIn(offering, slots));
  // One id for every try, so that a retry after a lost reply cannot book twice.
  const send = form.submit(async (typed) => {
    await createBooking({
      ...typed,
      ...choice,
      id,
      offeringId: offering.id,
      startDate: choice.startDate!,
      qty,
      totalVnd,
    }).unwrap();
    stack.replace('BookingDetail', { bookingId: id });
  });
  const footer = (
    <>
      {slots.length > 0 && <Fact strong label={common('total')} value={money(totalVnd)} />}
      <Button
        needsConnection
        label={t('request')}
        disabled={slots.length === 0 || !offering.business.open}
        busy={form.formState.isSubmitting}
        onPress={send}
      />
    </>
  );
  return (
    <Page title={offering.title} gradient={gradients[offering.type]} footer={footer}>
      <About offering={offering} />
      {!offering.business.open && <Callout tone="warning" text={t('closed')} />}
      <WhenPicker offering={offering} choice={choice} onChange={setChoice} />
      <View style={tw`flex-row items-center justify-between`}>
        <Text variant="cardTitle">{words('quantity')}</Text>
        <Stepper
          name={offering.title}
          value={qty}
          max={Math.min(MAX_QUANTITY, ...slots.map(placesLeft))}
          onChange={setQty}
        />
      </View>
      {comesHome && <AddressField control={form.control} name="address" label={t('address')} />}
      <TextField control={form.control} name="note" label={common('note')} multiline />
      <Callout tone="neutral" text={t('payDirectly')} />
    </Page>
  );
}

export function OfferingDetail(): ReactElement {
  const t = useStrings();
  const query = useOfferingQuery(useParams<'OfferingDetail'>());
  if (query.currentData)
    return <BookingForm key={query.currentData.id} offering={query.currentData} />;
  return (
    <Page title={t('booking')}>
      <Pending query={query} />
    </Page>
  );
}
