import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useState, type ComponentType, type ReactElement } from 'react';
import { IS_PUBLIC_PAGE, useIsErased } from '../features/deletion';
import { NoticeBanner } from '../shared/push';
import { useServerSync } from '../shared/realtime';
import { openOrderOrBooking, type StackParams } from '../shared/routes';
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

function entryFor(token: string | null, erased: boolean): keyof typeof ENTRY_SCREENS {
  if (erased) return 'Goodbye';
  if (IS_PUBLIC_PAGE) return 'DeletionPage';
  return token ? 'ProfileSetup' : 'SignIn';
}

function screensFor(
  { token, user }: Session,
  erased: boolean,
): [keyof StackParams, ComponentType][] {
  const entry = entryFor(token, erased);
  const screens = user ? { Tabs, ...STACK_SCREENS } : { [entry]: ENTRY_SCREENS[entry] };
  return Object.entries(screens) as [keyof StackParams, ComponentType][];
}

export function Shell(): ReactElement | null {
  const session = useSession();
  const navigation = useNavigationContainerRef<StackParams>();
  const [coversTabs, setCoversTabs] = useState(false);
  const { user } = session;
  const erased = useIsErased();
  useServerSync();
  if (!session.ready) return null;

  return (
    <OfflineFrame>
      <NavigationContainer
        ref={navigation}
        theme={THEME}
        documentTitle={{ enabled: false }}
        onStateChange={(state) => setCoversTabs(Boolean(state?.index))}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {screensFor(session, erased).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {user && (
          <Fragment key={user.id}>
            {ALWAYS_ON.map(
              ({ roles, Component }, index) =>
                roles.includes(user.role) && <Component key={index} />,
            )}
            <NoticeBanner
              onOpen={(target) => openOrderOrBooking(navigation, user.role, target)}
              besideBack={coversTabs}
            />
          </Fragment>
        )}
      </NavigationContainer>
      <Toasts />
    </OfflineFrame>
  );
}
