import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommon } from '../i18n';
import { gradients, tw, type Color, type Gradient } from '../theme';
import { IconButton, type Styled } from './Button';
import { Wash } from './display';
import { Text } from './Text';

const GUTTER = 16;
/** The tab bar's round corners lie over the end of the page. */
export const TAB_BAR_OVERLAP = 18;

const useIsTab = (): boolean => use(BottomTabBarHeightContext) !== undefined;

/** The padding that keeps the end of a screen clear of the tab bar or the home bar. */
export function useBottomSpace(): number {
  const { bottom } = useSafeAreaInsets();
  return GUTTER + (useIsTab() ? TAB_BAR_OVERLAP : bottom);
}

/** The colour of the clock and battery while this screen is in front. `Page` sets it itself. */
export function ScreenStatusBar({ onDark = false }: { onDark?: boolean }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={onDark ? 'light' : 'dark'} /> : null;
}

/** `floating` is the white disc for a screen that is all map. */
export function BackButton(props: { color?: Color; floating?: boolean } & Styled): ReactElement {
  const navigation = useNavigation();
  const label = useCommon()('back');
  return <IconButton icon="arrow-left" label={label} onPress={navigation.goBack} {...props} />;
}

interface PageProps {
  /** Large on a tab, and beside the back button elsewhere. */
  title?: string;
  /** At the right end of the title bar. */
  action?: ReactNode;
  /** Stays put under the title, such as a search box or filters. */
  header?: ReactNode;
  /** Paints the title and header on a gradient with round lower corners. */
  gradient?: Gradient;
  /** Paints the whole page navy. */
  navy?: boolean;
  /** Stays at the bottom, above the keyboard: the screen's main button. */
  footer?: ReactNode;
  /** False for a child that scrolls itself, such as a `List`. It then gets no padding. */
  scroll?: boolean;
  children?: ReactNode;
}

function Top({ title, action, header, gradient, navy }: PageProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTab = useIsTab();
  const hasBack = !isTab && navigation.canGoBack();
  const color = gradient || navy ? 'white' : 'ink';
  const content = (
    <View style={{ paddingTop: top }}>
      {title !== undefined && (
        <View style={tw`min-h-15 flex-row items-center gap-1 px-4 py-2`}>
          {hasBack && <BackButton color={color} style={tw`-ml-2.5`} />}
          <Text
            variant={hasBack ? 'barTitle' : 'title'}
            color={color}
            numberOfLines={2}
            style={tw`flex-1`}
          >
            {title}
          </Text>
          {action}
        </View>
      )}
      {header && <View style={tw`gap-3 px-4 pb-2`}>{header}</View>}
    </View>
  );
  if (!gradient) return content;
  return (
    <Wash gradient={gradient} style={tw`mb-2 rounded-b-3xl pb-2`}>
      {content}
    </Wash>
  );
}

/** The frame of a screen: safe areas, title bar, a body that scrolls clear of the keyboard. */
export function Page(props: PageProps): ReactElement {
  const { gradient, navy, footer, scroll = true, children } = props;
  const bottomSpace = useBottomSpace();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={tw`flex-1 bg-page`}>
      {navy && <LinearGradient colors={gradients.backdrop} style={tw`absolute inset-0`} />}
      <ScreenStatusBar onDark={Boolean(gradient || navy)} />
      <Top {...props} />
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + 2 * GUTTER}
          keyboardShouldPersistTaps="handled"
          style={tw`flex-1`}
          contentContainerStyle={[
            tw`grow gap-4 px-4 pt-2`,
            { paddingBottom: footer ? GUTTER : bottomSpace },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={tw`flex-1`}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomSpace - GUTTER }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[
              tw`gap-3 border-t border-line bg-white px-4 pt-3`,
              { paddingBottom: bottomSpace },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
