import { hasErrors, STEPS } from '@swagat/rules';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSubmitDraftMutation } from '../../queries/drafts';

/**
 * Returns the submit mutation, for `SaveButtons`, with `isPending`. It stores the draft first, and
 * leads to the step of any field that the server refuses.
 * @param wizard The result of `useWizardForm`.
 */
export function useSubmission(draft, { form, step, autosave, openErrors }) {
  const { crashReporter } = useServices();
  const mutation = useSubmitDraftMutation(draft);
  const [isPending, setIsPending] = useState(false);
  const cancelSubmit = useEffectEvent(() => mutation.cancel().catch(crashReporter.recordError));

  // A failed Submit carries the values as they were, and would hold up the saves of later edits.
  useEffect(() => {
    if (step !== STEPS.review) cancelSubmit();
  }, [step]);

  async function submitWith(enqueue, accountValues) {
    setIsPending(true);
    try {
      await autosave.save();
      await enqueue({ values: form.getValues(), accountValues });
    } catch (error) {
      if (hasErrors(error.fieldErrors ?? {})) openErrors(error.fieldErrors);
      throw error;
    } finally {
      setIsPending(false);
    }
  }

  return {
    ...mutation,
    isPending,
    send: (accountValues) => submitWith(mutation.send, accountValues),
    saveOnPhone: (accountValues) => submitWith(mutation.saveOnPhone, accountValues),
  };
}
