import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { api } from '../../shared/api';
import { useServerEvent } from '../../shared/realtime';
import { useStack } from '../../shared/routes';
import { useUser } from '../../shared/session';
import { useAppDispatch } from '../../shared/store';
import { Page, Pending } from '../../shared/ui';
import { useDeletionStandingQuery } from './api';
import { Asking } from './Asking';
import { Awaiting } from './Awaiting';
import { IS_PUBLIC_PAGE } from './public-address';
import { useStrings } from './strings';

export function Deletion(): ReactElement {
  const t = useStrings();
  const dispatch = useAppDispatch();
  const query = useDeletionStandingQuery();
  const { data: standing, refetch } = query;
  // What was in the way may end on another screen, or while this one is open.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  useServerEvent(
    'order:state',
    (order) => order.endedAt && dispatch(api.util.invalidateTags(['Deletion'])),
  );
  if (standing?.requestedAt)
    return <Awaiting standing={standing} requestedAt={standing.requestedAt} />;
  if (standing) return <Asking standing={standing} />;
  return (
    <Page title={t('title')}>
      <Pending query={query} />
    </Page>
  );
}

/** Opens Deletion for whoever came for it, or has a request pending and must not overlook that. */
export function DeletionOpener(): null {
  const stack = useStack();
  const wanted = useUser().status === 'deletion_pending' || IS_PUBLIC_PAGE;
  useEffect(() => {
    if (wanted) stack.navigate('Deletion', undefined, { pop: true });
  }, [wanted, stack]);
  return null;
}
