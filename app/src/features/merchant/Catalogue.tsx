import type { CatalogItem } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../shared/device';
import { useFormat } from '../../shared/i18n';
import { useServerEvent } from '../../shared/realtime';
import { useStack } from '../../shared/routes';
import { tw } from '../../shared/theme';
import {
  Badge,
  Button,
  Card,
  List,
  Page,
  Photo,
  Tap,
  Text,
  Toggle,
  useShowError,
} from '../../shared/ui';
import { useCatalogueQuery, useEditItemMutation } from './api';
import { useStrings } from './strings';

function ItemRow({ item }: { item: CatalogItem }): ReactElement {
  const { id: itemId, name, stock, hidden } = item;
  const t = useStrings();
  const format = useFormat();
  const stack = useStack();
  const offline = useIsOffline();
  const showError = useShowError();
  const [editItem] = useEditItemMutation();
  return (
    <Card style={tw`flex-row items-center p-3`}>
      <Tap
        aria-label={t('editNamed', { name })}
        onPress={() => stack.navigate('CatalogueItem', { item })}
        style={tw`flex-1 flex-row items-center gap-3`}
      >
        <Photo url={item.photoUrl} label={name} style={tw`h-16 w-16`} />
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="label" color="price">
            {format.money(item.priceVnd)}
          </Text>
          <View style={tw`flex-row flex-wrap gap-1`}>
            {hidden && <Badge tone="neutral" label={t('hidden')} />}
            {stock === 0 && <Badge tone="danger" label={t('soldOut')} />}
            {Boolean(stock) && <Badge tone="success" label={t('inStock', { count: stock! })} />}
          </View>
        </View>
      </Tap>
      <Toggle
        label={t('onSale', { name })}
        value={!hidden}
        disabled={offline}
        onChange={(onSale) => void editItem({ itemId, hidden: !onSale }).unwrap().catch(showError)}
      />
    </Card>
  );
}

export function Catalogue(): ReactElement {
  const t = useStrings();
  const stack = useStack();
  const query = useCatalogueQuery();
  // Orders take stock and give it back.
  useServerEvent('order:state', () => query.refetch());
  return (
    <Page
      title={t('catalogue')}
      scroll={false}
      footer={
        <Button
          needsConnection
          icon="plus"
          label={t('addItem')}
          onPress={() => stack.navigate('CatalogueItem', {})}
        />
      }
    >
      <List
        query={query}
        renderItem={(item) => <ItemRow item={item} />}
        empty={{ icon: 'book-open', title: t('noItems'), hint: t('nothingOnSale') }}
      />
    </Page>
  );
}
