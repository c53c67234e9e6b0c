import { validatePasswordChange } from '@swagat/rules';

import { showToast, useValidatedForm } from '../../components';
import { isConnectionError } from '../../constants/messages';
import { useSession } from '../../context/SessionContext';
import { showErrorToast } from '../common/showErrorToast';

const EMPTY_PASSWORDS = { currentPassword: '', newPassword: '', repeatedPassword: '' };

function validatePasswords(passwords) {
  const { values, errors } = validatePasswordChange(passwords);
  if (passwords.repeatedPassword === passwords.newPassword) return { values, errors };
  return { values, errors: { ...errors, repeatedPassword: 'password_mismatch' } };
}

/** Returns `{ form, submitForm }`. `submitForm` resolves with true once the password is changed. */
export function usePasswordForm() {
  const { changePassword } = useSession();
  const form = useValidatedForm({ defaultValues: EMPTY_PASSWORDS, validate: validatePasswords });

  async function submitForm() {
    let isChanged = false;
    try {
      await form.handleSubmit(async (passwords) => {
        await changePassword(passwords);
        isChanged = true;
        showToast({ type: 'success', message: 'Password changed.' });
      })();
    } catch (error) {
      if (isConnectionError(error)) showErrorToast({ code: 'offline' });
      else if (!form.showFieldErrors(error.fieldErrors)) showErrorToast(error);
    }
    return isChanged;
  }

  return { form, submitForm };
}
