import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { COLORS } from '../constants/theme';
import { AgentProviders } from '../context/AgentProviders';
import { useSession } from '../context/SessionContext';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { StorageErrorScreen } from '../screens/auth/StorageErrorScreen';
import { FirstPasswordScreen } from '../screens/profile/FirstPasswordScreen';
import { RootStack } from './RootStack';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.page } };
const DOCUMENT_TITLE = { enabled: false };

export function RootNavigator() {
  const { status, agent } = useSession();
  const hasTabs = status === 'signedIn' && !agent.mustChangePassword;

  // The tabs mount later, once their stored data is read, and then hide it through `onReady`.
  useEffect(() => {
    if (status !== 'loading' && !hasTabs) SplashScreen.hide();
  }, [hasTabs, status]);

  if (status === 'loading') return null;
  if (status === 'unavailable') return <StorageErrorScreen />;
  if (status === 'signedOut') return <SignInScreen />;
  if (agent.mustChangePassword) return <FirstPasswordScreen />;

  return (
    <AgentProviders>
      <NavigationContainer theme={THEME} documentTitle={DOCUMENT_TITLE} onReady={SplashScreen.hide}>
        <RootStack />
      </NavigationContainer>
    </AgentProviders>
  );
}
