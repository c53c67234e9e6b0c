import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useDueCount } from '../queries/pendingItems';
import { AccountsScreen } from '../screens/accounts/AccountsScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { PendingScreen } from '../screens/pending/PendingScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { LeadsScreen } from '../screens/leads/LeadsScreen';
import { ROUTES } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const TAB_ICONS = {
  [ROUTES.dashboard]: 'bar-chart-2',
  [ROUTES.leads]: 'users',
  [ROUTES.accounts]: 'credit-card',
  [ROUTES.pending]: 'clock',
  [ROUTES.profile]: 'user',
};

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function MainTabs() {
  const dueCount = useDueCount();

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    freezeOnBlur: true,
    tabBarIconName: TAB_ICONS[route.name],
    tabBarBadge: route.name === ROUTES.pending ? dueCount : undefined,
  });

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={getScreenOptions}>
      <Tab.Screen name={ROUTES.dashboard} component={DashboardScreen} />
      <Tab.Screen name={ROUTES.leads} component={LeadsScreen} />
      <Tab.Screen name={ROUTES.accounts} component={AccountsScreen} />
      <Tab.Screen name={ROUTES.pending} component={PendingScreen} />
      <Tab.Screen name={ROUTES.profile} component={ProfileScreen} />
    </Tab.Navigator>
  );
}
