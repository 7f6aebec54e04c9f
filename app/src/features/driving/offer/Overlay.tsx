import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { phoneColumn, tw } from '../../../shared/theme';

/** Covers everything, open dialogs too. iOS will not present a second modal over one of those. */
export function Overlay({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const content = (
    <GestureHandlerRootView style={tw`flex-1 bg-navy`}>
      <View style={phoneColumn}>{children}</View>
    </GestureHandlerRootView>
  );
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // The back button must not throw work away.
      onRequestClose={() => undefined}
    >
      {content}
    </Modal>
  );
}
