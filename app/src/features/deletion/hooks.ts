import type { DeletionReceipt } from '@multiservice/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { refusalOf } from '../../shared/api';
import { useSession } from '../../shared/session';
import { useAppDispatch } from '../../shared/store';
import { useDeletionReceiptQuery, useRequestDeletionMutation } from './api';
import { receiptSlice } from './receipt-slice';

const { receiptReceived, receiptForgotten } = receiptSlice.actions;

/** Asks for deletion, or while pending for a new receipt code, and keeps the code on this phone. */
export function useAskForDeletion(): { ask: () => Promise<void>; busy: boolean } {
  const dispatch = useAppDispatch();
  const [requestDeletion, { isLoading }] = useRequestDeletionMutation();
  const ask = async (): Promise<void> => {
    const { receiptCode } = await requestDeletion().unwrap();
    dispatch(receiptReceived(receiptCode));
  };
  return { ask, busy: isLoading };
}

interface HeldReceipt {
  code: string | null;
  receipt?: DeletionReceipt;
}

/** This phone's receipt code. It is forgotten once replaced on another device, or of no more use. */
export function useHeldReceipt(): HeldReceipt {
  const dispatch = useAppDispatch();
  const code = useSelector(receiptSlice.selectors.receiptCode);
  const { signedIn } = useSession();
  const query = useDeletionReceiptQuery(code ? { receiptCode: code } : skipToken);
  const receipt = code ? query.currentData : undefined;
  const isUseful = receipt?.status === 'erased' || (receipt?.status === 'pending' && signedIn);
  const isSpent =
    !query.isFetching &&
    (refusalOf(query.error)?.code === 'receipt_unknown' || (receipt !== undefined && !isUseful));
  useEffect(() => {
    if (isSpent) dispatch(receiptForgotten());
  }, [isSpent, dispatch]);
  return { code, receipt };
}
