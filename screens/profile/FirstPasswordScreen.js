import { ActionBar, Button, Notice, Screen, ScreenBody, ScreenHeader } from '../../components';
import { useSession } from '../../context/SessionContext';
import { getFirstName } from '../../formatting';
import { PasswordFields } from './PasswordFields';
import { usePasswordForm } from './usePasswordForm';

/** Shown in place of the app until the agent replaces a one-time password. */
export function FirstPasswordScreen() {
  const { agent, signOut } = useSession();
  const { form, submitForm } = usePasswordForm();

  return (
    <Screen>
      <ScreenHeader
        overline={`Welcome, ${getFirstName(agent.name)}`}
        title="Choose your password"
      />
      <ScreenBody>
        <Notice
          icon="key"
          message="The password that the bank gave you is only for this first sign-in."
        />
        <PasswordFields form={form} currentLabel="One-time password" />
      </ScreenBody>
      <ActionBar secondary={<Button title="Sign out" variant="outline" onPress={signOut} />}>
        <Button title="Save password" onPress={submitForm} />
      </ActionBar>
    </Screen>
  );
}
