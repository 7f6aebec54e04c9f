import { fold, MAX_BASKET_LINES, type CatalogItem, type Shop } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useMenuQuery } from '../../shared/api';
import { useIsOffline } from '../../shared/device';
import { useCommon } from '../../shared/i18n';
import { useParams } from '../../shared/routes';
import { SERVICE_ICONS } from '../../shared/services';
import { useAppDispatch } from '../../shared/store';
import { gradients, tw } from '../../shared/theme';
import {
  Callout,
  ConfirmDialog,
  List,
  Page,
  Rating,
  SearchBox,
  showToast,
  Text,
} from '../../shared/ui';
import { cartSlice, quantityChosen } from './cart-slice';
import { MenuItem } from './MenuItem';
import { CartBar, Cell } from './parts';
import { useStrings } from './strings';

function matching(items: CatalogItem[], typed: string): CatalogItem[] {
  const words = fold(typed).split(/\s+/);
  return items.filter(({ name }) => words.every((word) => fold(name).includes(word)));
}

function About({ merchant }: { merchant: Shop }): ReactElement {
  const t = useStrings();
  return (
    <>
      <View style={tw`flex-row items-center gap-3`}>
        <Text color="soft" style={tw`flex-1`}>
          {merchant.premises.address}
        </Text>
        <Rating average={merchant.ratingAvg} count={merchant.ratingCount} />
      </View>
      {!merchant.open && <Callout tone="warning" text={t('closed')} />}
    </>
  );
}

export function Menu(): ReactElement {
  const { merchantId, type } = useParams<'Menu'>();
  const t = useStrings();
  const common = useCommon();
  const dispatch = useAppDispatch();
  const offline = useIsOffline();
  const query = useMenuQuery({ merchantId });
  const cart = useSelector(cartSlice.selectSlice);
  const [typed, setTyped] = useState('');
  const [replacingWith, setReplacingWith] = useState<CatalogItem>();
  const { merchant, items } = query.currentData ?? {};
  const shop = { merchantId, type, name: merchant?.name ?? common(type) };

  const qtyOf = ({ id }: CatalogItem): number =>
    cart.lines.find(({ item }) => item.id === id)?.qty ?? 0;
  const choose = (item: CatalogItem, qty: number): void => {
    if (cart.shop && cart.shop.merchantId !== merchantId) setReplacingWith(item);
    else if (!qtyOf(item) && cart.lines.length >= MAX_BASKET_LINES)
      showToast(t('cartFull', { count: MAX_BASKET_LINES }), 'info');
    else dispatch(quantityChosen({ shop, item, qty }));
  };

  return (
    <Page
      title={shop.name}
      gradient={gradients[type]}
      scroll={false}
      header={<SearchBox onDark label={t('searchMenu')} value={typed} onChangeText={setTyped} />}
      footer={cart.shop && <CartBar />}
    >
      <List
        query={{ ...query, currentData: items && matching(items, typed) }}
        numColumns={2}
        header={merchant && <About merchant={merchant} />}
        renderItem={(item, index) => (
          <Cell index={index}>
            <MenuItem
              item={item}
              icon={SERVICE_ICONS[type]}
              qty={qtyOf(item)}
              readOnly={offline || !merchant?.open}
              onChange={(qty) => choose(item, qty)}
            />
          </Cell>
        )}
        empty={
          items?.length
            ? { icon: 'search', title: t('noMatch'), hint: t('noMatchHint') }
            : { icon: SERVICE_ICONS[type], title: t('noItems'), hint: t('noItemsHint') }
        }
      />
      {replacingWith && (
        <ConfirmDialog
          title={t('replaceTitle')}
          message={t('replaceMessage', { name: cart.shop?.name ?? '' })}
          confirmLabel={t('replace')}
          cancelLabel={t('keepCart')}
          onConfirm={() => dispatch(quantityChosen({ shop, item: replacingWith, qty: 1 }))}
          onClose={() => setReplacingWith(undefined)}
        />
      )}
    </Page>
  );
}
