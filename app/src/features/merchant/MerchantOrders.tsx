import { isActive, type Order } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { useActiveOrdersQuery, useOrderHistoryInfiniteQuery } from '../../shared/api';
import { DutyCard } from '../../shared/duty';
import { useCommon } from '../../shared/i18n';
import { useStack } from '../../shared/routes';
import { Button, Callout, ChoiceGroup, itemsOf, List, Page } from '../../shared/ui';
import { useCatalogueQuery } from './api';
import { OrderCard, PastOrderCard } from './OrderCard';
import { useStrings } from './strings';

const isNew = ({ state }: Order): number => Number(state === 'placed');
/** Unanswered orders first, and the longest waiting among them. */
const byUrgency = (a: Order, b: Order): number =>
  isNew(b) - isNew(a) || a.createdAt.localeCompare(b.createdAt);

function NothingOnSale(): ReactElement | null {
  const t = useStrings();
  const stack = useStack();
  const items = useCatalogueQuery().data?.items;
  if (!items?.every(({ hidden }) => hidden)) return null;
  return (
    <Callout text={t('nothingOnSale')}>
      <Button
        compact
        variant="outline"
        label={t('addItem')}
        onPress={() => stack.navigate('CatalogueItem', {})}
      />
    </Callout>
  );
}

export function MerchantOrders(): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const [shown, setShown] = useState<'incoming' | 'past'>('incoming');
  const active = useActiveOrdersQuery();
  const history = useOrderHistoryInfiniteQuery({}, { skip: shown !== 'past' });
  const queue = [...(active.data ?? [])].sort(byUrgency);
  const options = [
    { value: 'incoming', label: t('incoming') + (queue.length ? ` (${queue.length})` : '') },
    { value: 'past', label: t('past') },
  ] as const;
  return (
    <Page
      title={t('orders')}
      scroll={false}
      header={
        <ChoiceGroup label={t('orders')} options={options} value={shown} onChange={setShown} />
      }
    >
      {shown === 'incoming' ? (
        <List
          key="incoming"
          query={active}
          items={queue}
          header={
            <>
              <DutyCard />
              <NothingOnSale />
            </>
          }
          // The key keeps a recycled card from carrying an open dialog over to another order.
          renderItem={(order) => <OrderCard key={order.id} order={order} />}
          empty={{ icon: 'inbox', title: t('noIncoming'), hint: t('noIncomingHint') }}
        />
      ) : (
        <List
          key="past"
          query={history}
          items={itemsOf(history.data).filter(({ state }) => !isActive(state))}
          renderItem={(order) => <PastOrderCard order={order} />}
          empty={{ icon: 'clock', title: common('noOrders'), hint: t('noPastHint') }}
        />
      )}
    </Page>
  );
}
