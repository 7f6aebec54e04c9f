import { isActive } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOrderQuery } from '../../shared/api';
import { CallButton, otherSides, sideOf } from '../../shared/order-actions';
import { useParams } from '../../shared/routes';
import { useUser } from '../../shared/session';
import { tw } from '../../shared/theme';
import { Callout, Page, Pending, useBottomSpace } from '../../shared/ui';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { useStrings } from './strings';

export function Chat(): ReactElement {
  const { orderId } = useParams<'Chat'>();
  const t = useStrings();
  const user = useUser();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useBottomSpace();
  const query = useOrderQuery({ orderId });
  const order = query.data;
  if (!order)
    return (
      <Page title={t('chat')}>
        <Pending query={query} />
      </Page>
    );

  const side = sideOf(order, user.id);
  const names = otherSides(order, user.id).flatMap((other) => order[other]?.name ?? []);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={tw`flex-1`}>
      <Page
        title={names.join(', ') || t('chat')}
        action={<CallButton order={order} />}
        scroll={false}
      >
        <Conversation order={order} />
        <View style={[tw`gap-3 border-t border-line bg-white px-4 pt-3`, { paddingBottom }]}>
          {side && isActive(order.state) ? (
            <Composer orderId={orderId} side={side} />
          ) : (
            <Callout tone="neutral" icon="lock" text={t('closed')} />
          )}
        </View>
      </Page>
    </KeyboardAvoidingView>
  );
}
