import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { MainTabs } from './MainTabs';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name={ROUTES.tabs} component={MainTabs} />
    </Stack.Navigator>
  );
}
