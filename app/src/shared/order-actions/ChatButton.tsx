import { isActive } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStack } from '../routes';
import { useUser } from '../session';
import { tw } from '../theme';
import { Button, Text } from '../ui';
import { useUnreadCount } from './messages';
import { otherSides, type ActionProps } from './parties';
import { useStrings } from './strings';

/** Opens the chat of an active order, and counts what is unread in it. */
export function ChatButton({ order, style }: ActionProps): ReactElement | null {
  const t = useStrings();
  const stack = useStack();
  const user = useUser();
  const isOpen = isActive(order.state) && otherSides(order, user.id).length > 0;
  const count = useUnreadCount(isOpen ? order : undefined, user.id);
  if (!isOpen) return null;
  return (
    <View style={style}>
      <Button
        compact
        variant="soft"
        icon="message-circle"
        label={t('chat')}
        aria-label={count ? t('chatUnread', { count }) : undefined}
        onPress={() => stack.navigate('Chat', { orderId: order.id })}
      />
      {count > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          style={tw`absolute -right-1 -top-2 min-w-6 items-center rounded-full border-2 border-white bg-danger px-1 py-0.5`}
        >
          <Text variant="caption" color="white" style={tw`font-bold`}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}
