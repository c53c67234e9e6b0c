import { validatePasswordChange } from '@swagat/rules';
import { useState } from 'react';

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
  const [hasUnansweredAttempt, setHasUnansweredAttempt] = useState(false);

  function showFailure(error) {
    const isIncorrect = error.fieldErrors?.currentPassword === 'password_incorrect';
    if (isConnectionError(error)) {
      setHasUnansweredAttempt(true);
      showErrorToast({ code: 'offline' });
    } else if (isIncorrect && hasUnansweredAttempt) {
      // The route has no idempotency key, so a retry fails if only the first response was lost.
      form.showFieldErrors({ currentPassword: 'password_possibly_changed' });
    } else if (!form.showFieldErrors(error.fieldErrors)) {
      showErrorToast(error);
    }
  }

  async function submitForm() {
    let isChanged = false;
    try {
      await form.handleSubmit(async (passwords) => {
        await changePassword(passwords);
        isChanged = true;
        showToast({ type: 'success', message: 'Password changed.' });
      })();
    } catch (error) {
      showFailure(error);
    }
    return isChanged;
  }

  return { form, submitForm };
}
