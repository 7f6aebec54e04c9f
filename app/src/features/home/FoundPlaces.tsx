import type { Point } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { AddressPicker, PlaceResults, useAddressSearch } from '../../shared/address-picker';
import { useWhereabouts } from '../../shared/device';
import { Section } from './Section';
import { useStrings } from './strings';

export function FoundPlaces(props: {
  typed: string;
  onPick: (point: Point) => void;
}): ReactElement {
  const t = useStrings();
  const { status, position } = useWhereabouts();
  const search = useAddressSearch(props.typed, status === 'found' ? position : null);
  const [pinning, setPinning] = useState<{ unplaced?: Point }>();
  return (
    <Section title={t('places')}>
      <PlaceResults
        search={search}
        onPick={props.onPick}
        onPin={(unplaced) => setPinning({ unplaced })}
      />
      {pinning && (
        <AddressPicker
          startOnPin
          title={t('dropoff')}
          unplaced={pinning.unplaced}
          onPick={props.onPick}
          onClose={() => setPinning(undefined)}
        />
      )}
    </Section>
  );
}
