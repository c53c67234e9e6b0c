import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountDetailScreen } from '../screens/accounts/AccountDetailScreen';
import { IssueKitScreen } from '../screens/instakits/IssueKitScreen';
import { EditIdentityScreen } from '../screens/kyc/EditIdentityScreen';
import { KycScreen } from '../screens/kyc/KycScreen';
import { LeadDetailScreen } from '../screens/leads/LeadDetailScreen';
import { LeadFormScreen } from '../screens/leads/LeadFormScreen';
import { WizardScreen } from '../screens/onboarding/WizardScreen';
import { ChangePasswordScreen } from '../screens/profile/ChangePasswordScreen';
import { DataDeletionScreen } from '../screens/profile/DataDeletionScreen';
import { UnsentChangesScreen } from '../screens/sync/UnsentChangesScreen';
import { MainTabs } from './MainTabs';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name={ROUTES.tabs} component={MainTabs} />
      <Stack.Screen name={ROUTES.leadForm} component={LeadFormScreen} />
      <Stack.Screen name={ROUTES.leadDetail} component={LeadDetailScreen} />
      <Stack.Screen name={ROUTES.wizard} component={WizardScreen} />
      <Stack.Screen name={ROUTES.accountDetail} component={AccountDetailScreen} />
      <Stack.Screen name={ROUTES.kyc} component={KycScreen} />
      <Stack.Screen name={ROUTES.editIdentity} component={EditIdentityScreen} />
      <Stack.Screen name={ROUTES.issueKit} component={IssueKitScreen} />
      <Stack.Screen name={ROUTES.unsentChanges} component={UnsentChangesScreen} />
      <Stack.Screen name={ROUTES.changePassword} component={ChangePasswordScreen} />
      <Stack.Screen name={ROUTES.dataDeletion} component={DataDeletionScreen} />
    </Stack.Navigator>
  );
}
