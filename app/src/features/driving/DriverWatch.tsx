import { useEffect, type ReactElement } from 'react';
import { useStack } from '../../shared/routes';
import { OfferSheet } from './offer/OfferSheet';
import { useOpenOffer } from './offer/use-open-offer';
import { usePositionSharing } from './position/use-position-sharing';
import { useWork } from './use-work';

/** What goes on for a driver on every screen: their position, offers, and the way to their job. */
export function DriverWatch(): ReactElement | null {
  const stack = useStack();
  const { online, job, onDuty } = useWork();
  const open = useOpenOffer(online);
  usePositionSharing(onDuty);

  // However the job became known: accepted here or on another phone, or found after a restart.
  const orderId = job?.id;
  useEffect(() => {
    if (orderId) stack.navigate('ProviderJob', { orderId }, { pop: true });
  }, [orderId, stack]);

  return open && open.offer.orderId !== orderId ? (
    <OfferSheet key={open.offer.orderId} {...open} />
  ) : null;
}
