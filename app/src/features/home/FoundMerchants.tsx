import { TEXT_LIMITS } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { useMerchantSearchInfiniteQuery } from '../../shared/api';
import { useWhereabouts } from '../../shared/device';
import { useStack } from '../../shared/routes';
import { itemsOf, Row, ServiceMark, useDebounced } from '../../shared/ui';
import { Section } from './Section';
import { useStrings } from './strings';

const SHOWN = 3;

export function FoundMerchants(props: { typed: string; onDone: () => void }): ReactElement | null {
  const t = useStrings();
  const stack = useStack();
  const { status, position } = useWhereabouts();
  const q = useDebounced(props.typed.trim().slice(0, TEXT_LIMITS.name));
  const near = status === 'found' ? position : null;
  const found = itemsOf(useMerchantSearchInfiniteQuery({ q, ...near, limit: SHOWN }).data);
  if (found.length === 0) return null;
  return (
    <Section title={t('shops')}>
      {found.map(({ id, name, sampleItems, serviceTypes: [type = 'food'] }) => (
        <Row
          key={id}
          left={<ServiceMark type={type} />}
          title={name}
          detail={sampleItems.join(' · ')}
          onPress={() => {
            props.onDone();
            stack.navigate('Menu', { merchantId: id, type });
          }}
        />
      ))}
    </Section>
  );
}
