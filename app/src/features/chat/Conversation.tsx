import type { ChatMessage, Order } from '@multiservice/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';
import { chatRead, otherSides, sideOf, useChatMessages } from '../../shared/order-actions';
import { useUser } from '../../shared/session';
import { useAppDispatch } from '../../shared/store';
import { tw } from '../../shared/theme';
import { Empty, itemsOf, Pending } from '../../shared/ui';
import { SentBubble, UnsentBubble } from './Bubble';
import { chatOutboxSlice, type Unsent } from './outbox';
import { useStrings } from './strings';

export function Conversation({ order }: { order: Order }): ReactElement {
  const t = useStrings();
  const dispatch = useAppDispatch();
  const user = useUser();
  const focused = useIsFocused();
  const query = useChatMessages(order);
  const sent = itemsOf(query.currentData);
  const unsent = useSelector(chatOutboxSlice.selectors.unsent).filter(
    ({ id, orderId }) => orderId === order.id && !sent.some((message) => message.id === id),
  );
  const newestFirst: (ChatMessage | Unsent)[] = [...unsent.reverse(), ...sent];
  const [newest] = sent;
  useEffect(() => {
    if (newest && focused) dispatch(chatRead(newest));
  }, [newest, focused, dispatch]);

  const nameOf = (senderId: string): string | undefined => {
    const side = sideOf(order, senderId);
    return side && otherSides(order, user.id).length > 1 ? order[side]?.name : undefined;
  };
  if (newestFirst.length === 0)
    return (
      <View style={tw`flex-1 justify-center overflow-hidden px-4`}>
        {query.currentData ? (
          <Empty icon="message-circle" title={t('empty')} hint={t('private')} />
        ) : (
          <Pending query={query} />
        )}
      </View>
    );
  // FlashList has no inverted mode, which is what holds the newest message above the keyboard.
  return (
    <FlatList
      inverted
      data={newestFirst}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) =>
        'senderId' in item ? (
          <SentBubble
            message={item}
            mine={item.senderId === user.id}
            sender={nameOf(item.senderId)}
          />
        ) : (
          <UnsentBubble message={item} />
        )
      }
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`px-4 py-2`}
    />
  );
}
