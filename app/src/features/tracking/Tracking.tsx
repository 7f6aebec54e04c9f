import { isActive } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { useOrderQuery } from '../../shared/api';
import { useParams } from '../../shared/routes';
import { Page, Pending } from '../../shared/ui';
import { ActiveOrder } from './ActiveOrder';
import { CompletedOrder } from './CompletedOrder';
import { UnfulfilledOrder } from './UnfulfilledOrder';

/** Follows any of a customer's orders, from the search to the rating. */
export function Tracking(): ReactElement {
  const { orderId } = useParams<'Tracking'>();
  const query = useOrderQuery({ orderId });
  const order = query.currentData;
  if (!order)
    return (
      <Page title="">
        <Pending query={query} />
      </Page>
    );
  if (isActive(order.state)) return <ActiveOrder key={orderId} order={order} />;
  if (order.state === 'completed') return <CompletedOrder key={orderId} order={order} />;
  return <UnfulfilledOrder key={orderId} order={order} />;
}
