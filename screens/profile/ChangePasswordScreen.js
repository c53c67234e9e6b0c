import { ActionBar, Button, Notice, Screen, ScreenBody, ScreenHeader } from '../../components';
import { useIsOnline } from '../../queries/useServerQuery';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { PasswordFields } from './PasswordFields';
import { usePasswordForm } from './usePasswordForm';

export function ChangePasswordScreen({ navigation }) {
  const isOnline = useIsOnline();
  const { form, submitForm } = usePasswordForm();
  const { guard, allowLeaving } = useDiscardGuard(form);

  async function changePassword() {
    if (!(await submitForm())) return;
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader
        title="Change password"
        subtitle="Signs out your other phones"
        onBack={navigation.goBack}
      />
      <ScreenBody>
        {!isOnline && (
          <Notice
            tone="warning"
            icon="wifi-off"
            message="Changing your password needs a connection."
          />
        )}
        <PasswordFields form={form} currentLabel="Current password" />
      </ScreenBody>
      <ActionBar>
        <Button title="Save password" onPress={changePassword} />
      </ActionBar>
      {guard}
    </Screen>
  );
}
