import type { ReactElement } from 'react';
import { useBookingLabels, useOpenOfferingsInfiniteQuery } from '../../shared/bookings';
import { useWhereabouts } from '../../shared/device';
import { useStack } from '../../shared/routes';
import { itemsOf, Row, ServiceMark, useDebounced } from '../../shared/ui';
import { Section } from './Section';
import { useStrings } from './strings';

const SHOWN = 4;

export function FoundOfferings({
  typed,
  onDone,
}: {
  typed: string;
  onDone: () => void;
}): ReactElement | null {
  const t = useStrings();
  const stack = useStack();
  const { price } = useBookingLabels();
  const { position } = useWhereabouts();
  const q = useDebounced(typed.trim());
  const found = itemsOf(
    useOpenOfferingsInfiniteQuery({ q, ...position, limit: SHOWN }, { skip: !q }).currentData,
  );
  if (found.length === 0) return null;
  return (
    <Section title={t('offerings')}>
      {found.map((offering) => (
        <Row
          key={offering.id}
          left={<ServiceMark type={offering.type} />}
          title={offering.title}
          detail={`${offering.business.name} · ${price(offering)}`}
          onPress={() => {
            onDone();
            stack.navigate('OfferingDetail', { offeringId: offering.id });
          }}
        />
      ))}
    </Section>
  );
}
