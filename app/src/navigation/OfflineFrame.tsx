import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../shared/device';
import { useCommon } from '../shared/i18n';
import { tw } from '../shared/theme';
import { Icon, Text } from '../shared/ui';

/** While offline, a bar takes the top of the screen and everything else starts below it. */
export function OfflineFrame({ children }: { children: ReactNode }): ReactElement {
  const offline = useIsOffline();
  const common = useCommon();
  const insets = useSafeAreaInsets();
  const below = useMemo(() => (offline ? { ...insets, top: 0 } : insets), [offline, insets]);
  return (
    <View style={tw`flex-1`}>
      {offline && (
        <View
          role="alert"
          style={[
            tw`flex-row items-center justify-center gap-2 bg-muted pb-1`,
            { paddingTop: insets.top + 4 },
          ]}
        >
          <Icon name="wifi-off" size={14} color="white" />
          <Text variant="caption" color="white" style={tw`font-semibold`}>
            {common('noConnection')}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={below}>
        <View style={tw`flex-1`}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}
