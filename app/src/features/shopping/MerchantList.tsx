import { MAX_DELIVERY_KM, TEXT_LIMITS, type ListedShop, type ShopType } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useWhereabouts } from '../../shared/device';
import { useCommon, useFormat } from '../../shared/i18n';
import { useParams, useStack } from '../../shared/routes';
import { SERVICE_ICONS } from '../../shared/services';
import { gradients, tw } from '../../shared/theme';
import {
  Badge,
  Callout,
  Card,
  List,
  Page,
  Photo,
  Rating,
  SearchBox,
  Text,
  useDebounced,
} from '../../shared/ui';
import { cartSlice } from './cart-slice';
import { CartBar, Cell } from './parts';
import { useStrings } from './strings';
import { useShops } from './use-shops';

function ShopCard({ shop, type }: { shop: ListedShop; type: ShopType }): ReactElement {
  const format = useFormat();
  const stack = useStack();
  return (
    <Card
      onPress={() => stack.navigate('Menu', { merchantId: shop.id, type })}
      style={tw`grow gap-1 p-3`}
    >
      <Photo url={shop.photoUrl} label="" icon={SERVICE_ICONS[type]} style={tw`mb-1 h-24`} />
      <Text variant="cardTitle" numberOfLines={2}>
        {shop.name}
      </Text>
      <Text variant="caption" color="soft" numberOfLines={1}>
        {shop.sampleItems.join(', ')}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={2} style={tw`grow`}>
        {shop.premises.address}
      </Text>
      <View style={tw`mt-1 flex-row flex-wrap items-center justify-between gap-1`}>
        {shop.distanceKm !== null && <Badge label={format.distance(shop.distanceKm)} />}
        <Rating average={shop.ratingAvg} count={shop.ratingCount} />
      </View>
    </Card>
  );
}

export function MerchantList(): ReactElement {
  const { type } = useParams<'MerchantList'>();
  const t = useStrings();
  const common = useCommon();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const whereabouts = useWhereabouts({ ask: true });
  const shops = useShops(type, q, whereabouts);
  const cart = useSelector(cartSlice.selectSlice);
  const unsorted = whereabouts.status !== 'found' && whereabouts.status !== 'unknown';
  return (
    <Page
      title={common(type)}
      gradient={gradients[type]}
      scroll={false}
      header={
        <SearchBox
          onDark
          label={t('searchShops')}
          maxLength={TEXT_LIMITS.name}
          value={typed}
          onChangeText={setTyped}
        />
      }
      footer={cart.shop && <CartBar />}
    >
      <List
        query={shops}
        numColumns={2}
        header={unsorted ? <Callout icon="map-pin" text={t('unsorted')} /> : undefined}
        renderItem={(shop, index) => (
          <Cell index={index}>
            <ShopCard shop={shop} type={type} />
          </Cell>
        )}
        empty={
          q
            ? { icon: 'search', title: t('noMatch'), hint: t('noMatchHint') }
            : {
                icon: SERVICE_ICONS[type],
                title: t('noShops'),
                hint: t('noShopsHint', { km: MAX_DELIVERY_KM }),
              }
        }
      />
    </Page>
  );
}
