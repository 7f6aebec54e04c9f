import type { ChatMessage } from '@multiservice/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useCommon, useFormat } from '../../shared/i18n';
import { useSocketConnected } from '../../shared/realtime';
import { useAppDispatch } from '../../shared/store';
import { tw } from '../../shared/theme';
import { Button, Text } from '../../shared/ui';
import { messageCleared, type Unsent } from './outbox';
import { useStrings } from './strings';

interface BubbleProps {
  text: string;
  mine: boolean;
  caption: string;
  failed?: boolean;
  children?: ReactNode;
}

const Bubble = ({ text, mine, caption, failed, children }: BubbleProps): ReactElement => (
  <View style={[tw`max-w-[78%] gap-1 py-1`, mine ? tw`items-end self-end` : tw`items-start`]}>
    <View
      style={[
        tw`max-w-full rounded-2xl px-3.5 py-2.5`,
        mine ? tw`rounded-br-md bg-primary` : tw`rounded-bl-md bg-line`,
        failed && tw`bg-muted`,
      ]}
    >
      <Text selectable color={mine ? 'white' : 'ink'} style={tw`text-base`}>
        {text}
      </Text>
    </View>
    <Text variant="caption" color={failed ? 'danger' : 'muted'} style={tw`px-1`}>
      {caption}
    </Text>
    {children}
  </View>
);

interface SentProps {
  message: ChatMessage;
  mine: boolean;
  /** Who wrote it, where that could be more than one person. */
  sender?: string;
}

export function SentBubble({ message, mine, sender }: SentProps): ReactElement {
  const t = useStrings();
  const time = useFormat().time(message.sentAt);
  const caption = (mine ? [time, t('sent')] : [sender, time]).filter(Boolean).join(' · ');
  return <Bubble text={message.text} mine={mine} caption={caption} />;
}

export function UnsentBubble({
  message: { id, text, refusal },
}: {
  message: Unsent;
}): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const dispatch = useAppDispatch();
  const connected = useSocketConnected();
  if (!refusal) return <Bubble mine text={text} caption={t(connected ? 'sending' : 'waiting')} />;
  return (
    <Bubble mine failed text={text} caption={t('notSent', { refusal })}>
      <Button
        compact
        variant="plain"
        label={common('remove')}
        onPress={() => dispatch(messageCleared(id))}
      />
    </Bubble>
  );
}
