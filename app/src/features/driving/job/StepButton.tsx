import type { Order } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { api } from '../../../shared/api';
import { useAppDispatch } from '../../../shared/store';
import { tw } from '../../../shared/theme';
import { Button, useDebounced, useShowError } from '../../../shared/ui';
import { useStepJobMutation } from '../api';
import { useStrings } from '../strings';
import { stageOf } from './stages';

/** No step can be undone, so the second half of a double tap must not take the next one. */
const SETTLE_MS = 700;

export function StepButton({ order }: { order: Order }): ReactElement {
  const t = useStrings();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const [send, { isLoading }] = useStepJobMutation();
  const { action, to } = stageOf(order);
  const settling = useDebounced(order.state, SETTLE_MS) !== order.state;

  async function step(): Promise<void> {
    if (!to) return;
    const { error } = await send({ orderId: order.id, state: to });
    if (!error) return;
    showError(error);
    // The order may have moved all the same, or moved on without us.
    dispatch(api.util.invalidateTags([{ type: 'Order', id: order.id }]));
  }
  return (
    <Button
      needsConnection
      label={t(action)}
      icon={to ? undefined : 'clock'}
      disabled={!to}
      busy={isLoading || settling}
      onPress={step}
      style={tw`min-h-14`}
    />
  );
}
