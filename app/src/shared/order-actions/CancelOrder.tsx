import { cancellationOf } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { useIsOffline } from '../device';
import { useFormat } from '../i18n';
import { useUser } from '../session';
import { Button, ConfirmDialog, ReasonDialog } from '../ui';
import { useCancelOrderMutation } from './api';
import { sideOf, type ActionProps } from './parties';
import { useStrings } from './strings';

const REASONS = {
  customer: ['plansChanged', 'waitedTooLong', 'wrongAddress'],
  provider: ['noShow', 'vehicleTrouble', 'cannotReach'],
  merchant: ['soldOut', 'closing', 'noCourier'],
} as const;

/** Free before acceptance, with a reason after it, and gone once the order is under way. */
export function CancelOrder({ order, style }: ActionProps): ReactElement | null {
  const t = useStrings();
  const format = useFormat();
  const offline = useIsOffline();
  const side = sideOf(order, useUser().id);
  const [cancelOrder] = useCancelOrderMutation();
  const [asking, setAsking] = useState(false);
  const rule = cancellationOf(order.state);
  if (!side || rule === 'not_allowed') return null;

  const consequence = (): string => {
    if (side === 'provider' && order.merchantId) return t('anotherCourier');
    if (side !== 'customer') return t('customerNotCharged');
    if (order.payMethod === 'cash') return t('noCharge');
    return t('refund', { amount: format.money(order.totalVnd) });
  };
  const cancel = (reason?: string): Promise<unknown> =>
    cancelOrder({ orderId: order.id, reason }).unwrap();
  const dialog = {
    danger: true,
    title: t('cancelTitle'),
    message: consequence(),
    confirmLabel: t('cancelConfirm'),
    cancelLabel: t('keep'),
    onConfirm: cancel,
    onClose: () => setAsking(false),
  };
  return (
    <>
      <Button
        compact
        variant="dangerSoft"
        label={t('cancel')}
        disabled={offline}
        onPress={() => setAsking(true)}
        style={style}
      />
      {asking && rule === 'free' && <ConfirmDialog {...dialog} />}
      {asking && rule === 'with_reason' && (
        <ReasonDialog {...dialog} suggestions={REASONS[side].map((reason) => t(reason))} />
      )}
    </>
  );
}
