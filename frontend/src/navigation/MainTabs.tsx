import { BottomTabBar, createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashBoundary, Icon, type IconName } from '../components/ui';
import { colors, sizes, spacing } from '../constants/theme';
import { useAccess, useSignedInUser } from '../context/user';
import { useUnreadCount } from '../hooks/chat/useUnreadCount';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ResumeBar } from '../screens/workouts/ResumeBar';
import type { TabRoutes } from '../types/routes';
import { formatCount } from '../utils/chat';
import { deferredScreen } from './deferredScreens';

const Tabs = createBottomTabNavigator<TabRoutes>();

interface Tab {
  name: keyof TabRoutes;
  icon: IconName;
  component: ComponentType;
}

const SHARED_TABS: Tab[] = [
  { name: 'Teams', icon: 'people-outline', component: deferredScreen('Teams') },
  { name: 'Chats', icon: 'chatbubbles-outline', component: deferredScreen('Chats') },
];

const TRAINING_TABS: Tab[] = [
  { name: 'Home', icon: 'home-outline', component: HomeScreen },
  { name: 'Training', icon: 'barbell-outline', component: deferredScreen('Training') },
  { name: 'Load', icon: 'pulse-outline', component: deferredScreen('Load') },
  ...SHARED_TABS,
];

const GUARDIAN_TABS: Tab[] = [
  { name: 'Home', icon: 'home-outline', component: deferredScreen('GuardianHome') },
  ...SHARED_TABS,
];

/** Home has its own way back to an open workout. */
function tabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      {props.state.index > 0 && <ResumeBar />}
      <BottomTabBar {...props} />
    </>
  );
}

export function MainTabs(): ReactNode {
  const { t } = useTranslation(['common', 'home']);
  const insets = useSafeAreaInsets();
  const user = useSignedInUser();
  const access = useAccess();
  const unreadCount = useUnreadCount();
  const unread = formatCount(unreadCount);
  const badge = unreadCount > 0 && { tabBarBadge: unread, tabBarAccessibilityLabel: t('home:unreadTab', { unread }) };
  const tabs = user.guardianFirst && access.teamIds.length === 0 ? GUARDIAN_TABS : TRAINING_TABS;

  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={tabBar}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarBadgeStyle: styles.badge,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: sizes.tabBar + insets.bottom }],
      }}
    >
      {tabs.map(({ name, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            ...(name === 'Chats' && badge),
            title: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => <Icon name={icon} size={24} ink={focused ? 'brand' : 'secondary'} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, borderTopWidth: 0 },
  badge: { backgroundColor: colors.accent, color: colors.onFill, fontFamily: 'System', fontWeight: '700' },
  label: { fontFamily: 'System', fontSize: 11, lineHeight: 15, fontWeight: '600' },
});
