import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { TabBar } from '../../navigation/TabBar';

const Tabs = createBottomTabNavigator();

function renderTabs(tabBarBadge) {
  render(
    <NavigationContainer>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Leads" options={{ tabBarIconName: 'users' }}>
          {() => <View />}
        </Tabs.Screen>
        <Tabs.Screen name="Pending" options={{ tabBarIconName: 'clock', tabBarBadge }}>
          {() => <View />}
        </Tabs.Screen>
      </Tabs.Navigator>
    </NavigationContainer>,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a press selects the tab', () => {
  renderTabs();
  fireEvent.press(screen.getByRole('tab', { name: 'Pending' }));
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Pending');
});

test.each([
  [0, 'Pending'],
  [5, 'Pending, 5 due'],
])('a badge of %i names the tab %p', (badgeCount, expectedName) => {
  renderTabs(badgeCount);
  expect(screen.getByRole('tab', { selected: false })).toHaveAccessibleName(expectedName);
});
