import { useState } from 'react';
import { refusalOf } from '../../shared/api';
import { newId } from '../../shared/device';
import { useStack } from '../../shared/routes';
import { showToast } from '../../shared/ui';
import { useStrings } from './strings';

type Request = (id: string) => Promise<unknown>;

/**
 * Sends a form's request and leaves the form. Every try has the same id, even after an edit, so
 * that a lost reply never moves money twice.
 */
export function useSendOnce(doneText: string): (request: Request) => Promise<void> {
  const t = useStrings();
  const stack = useStack();
  const [id] = useState(newId);
  return async (request) => {
    try {
      await request(id);
      showToast(doneText);
    } catch (error) {
      if (refusalOf(error)?.code !== 'id_reused') throw error;
      showToast(t('firstTryCounted'), 'warning');
    }
    stack.goBack();
  };
}
