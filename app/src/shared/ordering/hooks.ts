import type { Order } from '@multiservice/domain';
import { StackActions, type NavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { useStack } from '../routes';
import { useAppDispatch } from '../store';
import { showToast } from '../ui';
import { abandonUnanswered, sendOrder, type OrderDraft } from './placing';
import { orderAttemptSlice } from './slice';
import { useStrings } from './strings';

const ABANDON_RETRY_MS = 2000;

/** Going back from Tracking leads to the tabs, not to the form that made the order. */
function useOpenTracking(): (order: Order) => void {
  const stack = useStack();
  return ({ id }) => {
    // Above the screens there is no state until the user has first moved.
    const state = stack.getState() as NavigationState | undefined;
    if (state?.index) stack.dispatch(StackActions.popToTop());
    stack.navigate('Tracking', { orderId: id });
  };
}

/** Resolves with whether the unanswered order turned out to be accepted, and is now on screen. */
function useAbandon(): () => Promise<boolean> {
  const dispatch = useAppDispatch();
  const openTracking = useOpenTracking();
  const t = useStrings();
  return async () => {
    const accepted = await dispatch(abandonUnanswered());
    if (!accepted) return false;
    showToast(t('alreadyAccepted'), 'info');
    openTracking(accepted);
    return true;
  };
}

/**
 * Places any order and opens Tracking in place of the flow. It rejects with an `ApiError`, for the
 * form to show, and a refusal refreshes the quote and the balance.
 */
export function usePlaceOrder(): (draft: OrderDraft) => Promise<void> {
  const dispatch = useAppDispatch();
  const abandon = useAbandon();
  const openTracking = useOpenTracking();
  return async (draft) => {
    if (await abandon()) return;
    const order = await dispatch(sendOrder(draft));
    if (order) openTracking(order);
  };
}

/** True until the server has said what became of an unanswered order. */
export const useIsAbandoning = (): boolean =>
  useSelector(orderAttemptSlice.selectors.idToAbandon) !== null;

/** Sends `abandon` for an unanswered order until the server acknowledges it. Always mounted. */
export function AbandonRetry(): null {
  const orderId = useSelector(orderAttemptSlice.selectors.idToAbandon);
  const abandon = useEffectEvent(useAbandon());
  useEffect(() => {
    if (!orderId) return;
    let retry: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;
    const attempt = (): void =>
      void abandon().catch(() => {
        if (!stopped) retry = setTimeout(attempt, ABANDON_RETRY_MS);
      });
    attempt();
    return () => {
      stopped = true;
      clearTimeout(retry);
    };
  }, [orderId]);
  return null;
}
