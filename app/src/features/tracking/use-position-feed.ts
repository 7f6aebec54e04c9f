import { routes, type Order } from '@multiservice/domain';
import { useEffect, useMemo } from 'react';
import { api, write } from '../../shared/api';
import { useIsInForeground } from '../../shared/device';
import { emit, useServerEvent, useSocketConnected } from '../../shared/realtime';
import { useAppDispatch } from '../../shared/store';
import { PositionFeed } from './position-feed';

// A mutation, since a position must be neither cached nor shared with an earlier request.
const { fetchDriverPosition } = api.injectEndpoints({
  endpoints: (build) => ({ fetchDriverPosition: write(build, routes.orderPosition) }),
}).endpoints;

/** Joins the order and follows its driver, catching up after whatever may have lost an event. */
export function usePositionFeed(order: Order): PositionFeed {
  const { id: orderId, state } = order;
  const driverId = order.providerReleased ? null : order.providerId;
  const dispatch = useAppDispatch();
  const connected = useSocketConnected();
  const inForeground = useIsInForeground();
  const feed = useMemo(() => new PositionFeed(driverId), [driverId]);

  useServerEvent('provider:position', (position) => {
    if (position.orderId === orderId) feed.hear(position);
  });
  useEffect(() => {
    if (connected) emit('order:join', { orderId });
  }, [orderId, state, connected]);
  useEffect(() => {
    if (!feed.driverId || !inForeground) return;
    void dispatch(fetchDriverPosition.initiate({ orderId }, { track: false })).then(
      ({ data }) => data?.position && feed.fetched(data.position),
    );
  }, [dispatch, feed, orderId, state, connected, inForeground]);
  return feed;
}
