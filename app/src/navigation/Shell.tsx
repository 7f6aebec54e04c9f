import type { Role } from '@multiservice/domain';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useState, type ComponentType, type ReactElement } from 'react';
import { NoticeBanner, type NoticeTarget } from '../shared/push';
import { useServerSync } from '../shared/realtime';
import type { StackParams } from '../shared/routes';
import { useSession, type Session } from '../shared/session';
import { colors } from '../shared/theme';
import { Toasts } from '../shared/ui';
import { OfflineFrame } from './OfflineFrame';
import { ALWAYS_ON, ENTRY_SCREENS, STACK_SCREENS } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

const ORDER_SCREEN: Partial<Record<Role, 'Tracking' | 'ProviderJob'>> = {
  customer: 'Tracking',
  driver: 'ProviderJob',
};

function screensFor({ token, user }: Session): [keyof StackParams, ComponentType][] {
  const entry = token ? 'ProfileSetup' : 'SignIn';
  const screens = user ? { Tabs, ...STACK_SCREENS } : { [entry]: ENTRY_SCREENS[entry] };
  return Object.entries(screens) as [keyof StackParams, ComponentType][];
}

export function Shell(): ReactElement | null {
  const session = useSession();
  const navigation = useNavigationContainerRef<StackParams>();
  const [coversTabs, setCoversTabs] = useState(false);
  const { user } = session;
  useServerSync();
  if (!session.ready) return null;

  const openTarget = ({ orderId, bookingId }: NoticeTarget): void => {
    const orderScreen = user && ORDER_SCREEN[user.role];
    if (bookingId) navigation.navigate('BookingDetail', { bookingId });
    else if (orderId && orderScreen) navigation.navigate(orderScreen, { orderId }, { pop: true });
    else if (orderId) navigation.navigate('Tabs', { screen: 'MerchantOrders' }, { pop: true });
  };

  return (
    <OfflineFrame>
      <NavigationContainer
        ref={navigation}
        theme={THEME}
        documentTitle={{ enabled: false }}
        onStateChange={(state) => setCoversTabs(Boolean(state?.index))}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {screensFor(session).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {user && (
          <Fragment key={user.id}>
            {ALWAYS_ON.map(
              ({ roles, Component }, index) =>
                roles.includes(user.role) && <Component key={index} />,
            )}
            <NoticeBanner onOpen={openTarget} besideBack={coversTabs} />
          </Fragment>
        )}
      </NavigationContainer>
      <Toasts />
    </OfflineFrame>
  );
}
