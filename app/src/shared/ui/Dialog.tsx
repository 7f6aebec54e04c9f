import { explainIssue, reason as reasonRule } from '@multiservice/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { errorText } from '../api';
import { useCommon, useUiLanguage } from '../i18n';
import { tw } from '../theme';
import { Button } from './Button';
import { Chip } from './Choice';
import { Callout } from './display';
import { Input } from './Input';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** A card over the screen. It is open for as long as it is rendered. */
export const Dialog = ({ title, message, onClose, children }: DialogProps): ReactElement => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    // In a browser a fading dialog takes the focus late, even from one that it has opened since.
    animationType={Platform.OS === 'web' ? 'none' : 'fade'}
    aria-label={title}
    onRequestClose={onClose}
  >
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-slate-900/60`}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`grow items-center justify-center px-5 py-14`}
      >
        <View style={tw`w-full max-w-[380px] gap-4 rounded-3xl bg-white p-5`}>
          <View style={tw`gap-1`}>
            <Text variant="heading">{title}</Text>
            {message && <Text color="soft">{message}</Text>}
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  </Modal>
);

interface ConfirmProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The dialog closes when this resolves, unless to `false`. It shows what this throws. */
  onConfirm: () => unknown;
}

export function ConfirmDialog(props: ConfirmProps): ReactElement {
  const { confirmLabel, cancelLabel, danger, onConfirm, children, ...dialog } = props;
  const common = useCommon();
  const language = useUiLanguage();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const confirm = async (): Promise<void> => {
    setBusy(true);
    setFailure(undefined);
    try {
      if ((await onConfirm()) !== false) dialog.onClose();
    } catch (error) {
      setFailure(errorText(error, language));
    }
    setBusy(false);
  };
  return (
    <Dialog {...dialog}>
      {children}
      {failure && <Callout tone="danger" text={failure} />}
      <View style={tw`gap-2`}>
        <Button
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={busy}
          onPress={confirm}
        />
        <Button
          variant="outline"
          label={cancelLabel ?? common('cancel')}
          onPress={dialog.onClose}
        />
      </View>
    </Dialog>
  );
}

interface ReasonProps extends Omit<ConfirmProps, 'onConfirm'> {
  /** Ready-made reasons that one tap fills in. */
  suggestions?: string[];
  onConfirm: (reason: string) => unknown;
}

export function ReasonDialog(props: ReasonProps): ReactElement {
  const { suggestions, onConfirm, children, ...dialog } = props;
  const common = useCommon();
  const language = useUiLanguage();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const { data: reason, error } = reasonRule.safeParse(typed);
  const issue = tried ? error?.issues[0]?.message : undefined;
  const confirm = (): unknown => {
    setTried(true);
    return reason !== undefined && onConfirm(reason);
  };
  return (
    <ConfirmDialog {...dialog} onConfirm={confirm}>
      {children}
      {suggestions && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {suggestions.map((text) => (
            <Chip
              key={text}
              label={text}
              selected={text === typed}
              onPress={() => setTyped(text)}
            />
          ))}
        </View>
      )}
      <Input
        multiline
        label={common('reason')}
        value={typed}
        onChangeText={setTyped}
        error={issue && explainIssue(issue, language)}
      />
    </ConfirmDialog>
  );
}
