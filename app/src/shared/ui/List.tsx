import type { Page } from '@multiservice/domain';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useCommon } from '../i18n';
import { colors, tw } from '../theme';
import { Button } from './Button';
import { useBottomSpace } from './Page';
import { Empty, Pending, type EmptyProps, type QueryState } from './states';

type Listed<Item> = Item[] | Page<Item> | { pages: Page<Item>[] };

/** The items of an array, a page or an infinite query's pages. */
export function itemsOf<Item>(data: Listed<Item> | undefined): Item[] {
  if (!data || Array.isArray(data)) return data ?? [];
  return 'pages' in data ? data.pages.flatMap((page) => page.items) : data.items;
}

export interface ListQuery<Item> extends QueryState {
  currentData?: Listed<Item>;
  isFetching: boolean;
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

type Passed = 'numColumns' | 'getItemType' | 'extraData' | 'keyExtractor';

interface Props<Item> extends Pick<FlashListProps<Item>, Passed> {
  /** The result of a query hook, plain or infinite. */
  query: ListQuery<Item>;
  /** The rows to show, when they are not simply the query's own. */
  items?: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  empty: EmptyProps;
  header?: ReactElement;
}

const Gap = (): ReactElement => <View style={tw`h-3`} />;
const byId = (item: unknown, index: number): string => (item as { id?: string }).id ?? `${index}`;

/** A query's rows, with its loading, empty, failed and offline states, paging and pull to refresh. */
export function List<Item>(props: Props<Item>): ReactElement {
  const { query, items, renderItem, empty, header, ...rest } = props;
  const { currentData, hasNextPage, isFetching, error } = query;
  const common = useCommon();
  const [pulled, setPulled] = useState(false);
  const rows = useMemo(() => items ?? itemsOf(currentData), [items, currentData]);
  const loadMore = (): unknown => hasNextPage && !isFetching && query.fetchNextPage?.();
  const refresh = async (): Promise<void> => {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  };
  const more = error ? (
    <Button compact variant="plain" label={common('retry')} onPress={loadMore} />
  ) : (
    <ActivityIndicator aria-label={common('loading')} color={colors.primary} style={tw`py-4`} />
  );
  return (
    <FlashList
      data={rows}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={byId}
      // In a grid the last cell would get no gap and outgrow its neighbour, so cells pad themselves.
      ItemSeparatorComponent={rest.numColumns ? undefined : Gap}
      ListHeaderComponent={header && <View style={tw`gap-3 pb-3`}>{header}</View>}
      ListEmptyComponent={currentData ? <Empty {...empty} /> : <Pending query={query} />}
      ListFooterComponent={hasNextPage ? more : null}
      onEndReached={loadMore}
      refreshing={pulled}
      onRefresh={refresh}
      // A new row at the top must show, not hide above the first one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: 16, paddingTop: 8, paddingBottom: useBottomSpace() }}
      {...rest}
    />
  );
}
