import { useCallback, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { errorText, type ApiError } from '../api';
import { useUiLanguage } from '../i18n';
import { shadows, tw } from '../theme';
import { Callout, type Tone } from './display';

export function showToast(text: string, tone: Tone = 'success'): void {
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({ type: 'callout', text1: text, props: { tone } });
}

/** Shows any failed request as a toast, in the user's language. */
export function useShowError(): (error: unknown) => void {
  const language = useUiLanguage();
  return useCallback(
    (error) => {
      if ((Object(error) as ApiError).kind !== 'dropped')
        showToast(errorText(error, language), 'danger');
    },
    [language],
  );
}

const LOOK: ToastConfig = {
  callout: ({ isVisible, text1 = '', props }) =>
    isVisible && (
      <View style={tw`w-full px-4`}>
        <Callout text={text1} tone={(props as { tone: Tone }).tone} style={shadows.floating} />
      </View>
    ),
};

/** Toasts appear under the top bar and let taps through. */
export function Toasts(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View pointerEvents="none" style={tw`absolute inset-0`}>
      <Toast config={LOOK} topOffset={top + 64} visibilityTime={5000} swipeable={false} />
    </View>
  );
}
