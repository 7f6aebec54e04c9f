import { chatRequest, explainIssue, type Party } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { newId } from '../../shared/device';
import { useUiLanguage } from '../../shared/i18n';
import { useAppDispatch } from '../../shared/store';
import { colors, tw } from '../../shared/theme';
import { Chip, IconButton, Text } from '../../shared/ui';
import { messageWritten } from './outbox';
import { useStrings } from './strings';

const QUICK_REPLIES = {
  customer: ['imHere', 'whereAreYou', 'oneMoment', 'thanks'],
  provider: ['onMyWay', 'arrived', 'inTraffic', 'thanks'],
  merchant: ['preparing', 'itsReady', 'oneMoment', 'thanks'],
} as const;

export function Composer({ orderId, side }: { orderId: string; side: Party }): ReactElement {
  const t = useStrings();
  const language = useUiLanguage();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const { data: text, error } = chatRequest.shape.text.safeParse(typed);
  const issue = typed.trim() ? error?.issues[0]?.message : undefined;

  const send = (words: string): void =>
    void dispatch(messageWritten({ id: newId(), orderId, text: words }));
  const sendTyped = (): void => {
    if (!text) return;
    send(text);
    setTyped('');
  };
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={tw`-mx-4 grow-0`}
        contentContainerStyle={tw`gap-2 px-4`}
      >
        {QUICK_REPLIES[side].map((reply) => (
          <Chip key={reply} label={t(reply)} onPress={() => send(t(reply))} />
        ))}
      </ScrollView>
      <View style={tw`flex-row items-center gap-2`}>
        <TextInput
          aria-label={t('message')}
          placeholder={t('message')}
          placeholderTextColor={colors.muted}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={sendTyped}
          enterKeyHint="send"
          // React Native Web does not read `submitBehavior`.
          blurOnSubmit={false}
          style={[
            tw`min-h-11 min-w-0 flex-1 rounded-full border border-slate-300 px-4 text-ink`,
            { fontSize: 16 },
          ]}
        />
        <IconButton
          icon="send"
          label={t('send')}
          color="white"
          disabled={!text}
          onPress={sendTyped}
          style={text ? tw`bg-primary` : tw`bg-chip`}
        />
      </View>
      {issue && (
        <Text role="alert" color="danger">
          {explainIssue(issue, language)}
        </Text>
      )}
    </>
  );
}
