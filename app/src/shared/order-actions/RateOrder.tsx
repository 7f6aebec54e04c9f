import { ratingRequest } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextField, useField, useZodForm } from '../form';
import { useUser } from '../session';
import { tw } from '../theme';
import { Button, showToast, Stars, Text } from '../ui';
import { useRateOrderMutation } from './api';
import type { ActionProps } from './parties';
import { useStrings } from './strings';

/** Stars and a review, for the customer of a completed order who has not rated it. */
export function RateOrder({ order, style }: ActionProps): ReactElement | null {
  const t = useStrings();
  const user = useUser();
  const [rateOrder] = useRateOrderMutation();
  const form = useZodForm(ratingRequest, { rating: 0, review: '' });
  const rating = useField(form.control, 'rating');
  const { isSubmitting } = form.formState;
  if (order.state !== 'completed' || order.rating !== null || order.customerId !== user.id)
    return null;

  const stars = Number(rating.value);
  const send = form.submit(async (values) => {
    await rateOrder({ orderId: order.id, ...values }).unwrap();
    showToast(t('thanks'));
  });
  return (
    <View style={[tw`gap-3`, style]}>
      <Text variant="cardTitle" style={tw`text-center`}>
        {t(order.items.length ? 'rateShop' : 'rateTrip')}
      </Text>
      <Stars value={stars} onChange={rating.onChange} />
      {stars > 0 && (
        <>
          <TextField multiline control={form.control} name="review" label={t('review')} />
          <Button needsConnection label={t('sendRating')} busy={isSubmitting} onPress={send} />
        </>
      )}
    </View>
  );
}
