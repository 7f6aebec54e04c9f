import type { Order } from '@multiservice/domain';
import { useActiveOrdersQuery } from '../../shared/api';
import { useUser } from '../../shared/session';

interface Work {
  online: boolean;
  job?: Order;
  /** The job, and unfinished orders that the driver has reported and is free of. */
  orders: Order[];
  /** Online or on a job: the only time that a position leaves the phone. */
  onDuty: boolean;
}

export function useWork(): Work {
  const online = useUser().provider?.online === true;
  const { data: orders = [] } = useActiveOrdersQuery();
  const job = orders.find((order) => !order.providerReleased);
  return { online, job, orders, onDuty: online || job !== undefined };
}
