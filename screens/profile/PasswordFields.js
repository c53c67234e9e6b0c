import { PASSWORD_MIN_LENGTH } from '@swagat/rules';

import { Card, FormTextField } from '../../components';

export function PasswordFields({ form, currentLabel }) {
  const fieldProps = { form, icon: 'lock', isPassword: true, autoComplete: 'new-password' };

  return (
    <Card>
      <FormTextField
        {...fieldProps}
        name="currentPassword"
        label={currentLabel}
        autoComplete="current-password"
      />
      <FormTextField
        {...fieldProps}
        name="newPassword"
        label="New password"
        helperText={`At least ${PASSWORD_MIN_LENGTH} characters. A few words are easy to remember.`}
      />
      <FormTextField {...fieldProps} name="repeatedPassword" label="Repeat the new password" />
    </Card>
  );
}
