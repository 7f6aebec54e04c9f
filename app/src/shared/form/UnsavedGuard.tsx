import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../ui';
import { useStrings } from '../ui/strings';

/** Asks before going back loses what was typed. Pass `isDirty && !isSubmitting`. */
export function UnsavedGuard({ when }: { when: boolean }): ReactElement | null {
  const t = useStrings();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  // Only a flow that has done its job pops to the top, and then nothing is lost.
  usePreventRemove(when, ({ data: { action } }) =>
    action.type === 'POP_TO_TOP' ? navigation.dispatch(action) : setLeaving(action),
  );
  if (!leaving) return null;
  return (
    <ConfirmDialog
      danger
      title={t('discardTitle')}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
