import type { Role } from '@multiservice/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabName, TabParams } from '../shared/routes';
import { useUser } from '../shared/session';
import { colors, tw } from '../shared/theme';
import { Icon, TAB_BAR_OVERLAP, type IconName } from '../shared/ui';
import { TAB_SCREENS } from './screens';
import { useTabNames } from './strings';

const TABS: Record<Role | 'pending', TabName[]> = {
  customer: ['Home', 'History', 'Wallet', 'Account'],
  driver: ['ProviderHome', 'Earnings', 'History', 'Wallet', 'Account'],
  merchant: ['MerchantOrders', 'Catalogue', 'Earnings', 'Wallet', 'Account'],
  business: ['BusinessCalendar', 'Offerings', 'Earnings', 'Wallet', 'Account'],
  admin: ['ReviewQueue', 'AdminUsers', 'Account'],
  pending: ['Waiting', 'Wallet', 'Account'],
};

const ICONS: Record<TabName, IconName> = {
  Home: 'home',
  ProviderHome: 'home',
  MerchantOrders: 'inbox',
  Catalogue: 'book-open',
  BusinessCalendar: 'calendar',
  Offerings: 'tag',
  ReviewQueue: 'check-square',
  AdminUsers: 'users',
  Waiting: 'file-text',
  Earnings: 'bar-chart-2',
  History: 'clock',
  Wallet: 'credit-card',
  Account: 'user',
};

const BAR_HEIGHT = 64;
const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement | null {
  const { role, status } = useUser();
  const nameOf = useTabNames();
  const { bottom } = useSafeAreaInsets();
  const kind = status === 'pending' ? status : role;
  const tabs = TABS[kind].filter((name) => TAB_SCREENS[name]);
  if (tabs.length === 0) return null;
  return (
    <Tab.Navigator
      key={kind}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: tw`text-xs font-semibold`,
        // The bar's round corners overlap the page, which pads its own end by as much.
        tabBarStyle: [
          tw`border-t-0 bg-white pt-1 rounded-t-[${TAB_BAR_OVERLAP}px]`,
          { height: BAR_HEIGHT + bottom, marginTop: -TAB_BAR_OVERLAP },
          { boxShadow: '0 -1px 6px rgba(15, 23, 42, 0.08)' },
        ],
      }}
    >
      {tabs.map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          component={TAB_SCREENS[name]!}
          options={{
            title: nameOf(name),
            tabBarAccessibilityLabel: nameOf(name),
            tabBarIcon: ({ focused }) => (
              <Icon name={ICONS[name]} color={focused ? 'primary' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
