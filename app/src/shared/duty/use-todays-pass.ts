import { PASS_WARNING_MS, type PassStatus } from '@multiservice/domain';
import { useEffect } from 'react';
import { api, useDayPassQuery, useWalletQuery } from '../api';
import { useUser } from '../session';
import { useAppDispatch } from '../store';

interface TodaysPass {
  /** Undefined until the server has answered. */
  pass?: PassStatus;
  balanceVnd?: number;
  /** There is no pass, and the balance does not cover one. */
  needsTopUp: boolean;
  endsSoon: boolean;
}

/** Today's pass, asked for again when the warning is due and at midnight, by the server's clock. */
export function useTodaysPass(): TodaysPass {
  const dispatch = useAppDispatch();
  const { data: pass, fulfilledTimeStamp } = useDayPassQuery(undefined, {
    skip: !useUser().provider,
  });
  const balanceVnd = useWalletQuery().data?.balanceVnd;
  const endsInMs = pass?.endsInMs;

  useEffect(() => {
    if (endsInMs === undefined) return;
    const dueInMs = endsInMs > PASS_WARNING_MS ? endsInMs - PASS_WARNING_MS : endsInMs;
    const timer = setTimeout(() => dispatch(api.util.invalidateTags(['DayPass', 'Me'])), dueInMs);
    return () => clearTimeout(timer);
  }, [endsInMs, fulfilledTimeStamp, dispatch]);

  return {
    pass,
    balanceVnd,
    needsTopUp: pass?.active === false && balanceVnd !== undefined && balanceVnd < pass.feeVnd,
    endsSoon: pass?.active === true && pass.endsInMs <= PASS_WARNING_MS,
  };
}
