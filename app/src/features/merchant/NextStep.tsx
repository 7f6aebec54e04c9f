import type { Order, OrderState } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../shared/device';
import { useCommon, useFormat } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Button, ConfirmDialog, useShowError } from '../../shared/ui';
import { useRejectShopOrderMutation, useStepShopOrderMutation } from './api';
import { useStrings } from './strings';

function Step(props: { order: Order; state: OrderState; label: string }): ReactElement {
  const { order, state, label } = props;
  const showError = useShowError();
  const [step, { isLoading }] = useStepShopOrderMutation();
  return (
    <Button
      needsConnection
      label={label}
      busy={isLoading}
      onPress={() => step({ orderId: order.id, state }).unwrap().catch(showError)}
      style={tw`grow`}
    />
  );
}

function Answer({ order }: { order: Order }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const offline = useIsOffline();
  const [reject] = useRejectShopOrderMutation();
  const [asking, setAsking] = useState(false);
  return (
    <View style={tw`flex-row gap-2`}>
      <Button
        variant="outline"
        label={t('reject')}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      <Step order={order} state="accepted" label={common('accept')} />
      {asking && (
        <ConfirmDialog
          danger
          title={t('rejectTitle')}
          message={t('rejectMessage')}
          confirmLabel={t('reject')}
          cancelLabel={common('back')}
          onConfirm={() => reject({ orderId: order.id }).unwrap()}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

function DeliverMyself({ order }: { order: Order }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const [step] = useStepShopOrderMutation();
  const [asking, setAsking] = useState(false);
  const terms = {
    address: order.dropoff?.address ?? '',
    amount: format.money(order.deliveryFeeVnd),
  };
  return (
    <>
      <Button
        needsConnection
        variant={order.courierOverdue ? 'primary' : 'soft'}
        label={t('deliverMyself')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t('deliverMyself')}
          message={t('deliverMessage', terms)}
          confirmLabel={common('confirm')}
          cancelLabel={common('back')}
          onConfirm={() => step({ orderId: order.id, state: 'picked_up' }).unwrap()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** What the merchant can do next. Nothing, once it is the courier's turn. */
export function NextStep({ order }: { order: Order }): ReactElement | null {
  const { state, providerId, merchantId } = order;
  const t = useStrings();
  if (state === 'placed') return <Answer order={order} />;
  if (state === 'accepted') return <Step order={order} state="ready" label={t('markReady')} />;
  if (!providerId) return <DeliverMyself order={order} />;
  if (providerId !== merchantId) return null;
  return <Step order={order} state="completed" label={t('complete')} />;
}
