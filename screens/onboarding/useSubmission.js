import { hasErrors, STEPS } from '@swagat/rules';
import { useEffect, useEffectEvent, useState } from 'react';

import { hideToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useAccountQuery } from '../../queries/accounts';
import { useSubmitDraftMutation } from '../../queries/drafts';

/**
 * Returns the submit mutation, for `SaveButtons`, with `isPending`. It stores the draft first, and
 * leads to the step of any field that the server refuses.
 * @param wizard The result of `useWizardForm`.
 * @param {() => void} onRecovered Called when a Submit that seemed to fail proves to have arrived.
 */
export function useSubmission(draft, { form, step, autosave, openErrors }, onRecovered) {
  const { crashReporter } = useServices();
  const mutation = useSubmitDraftMutation(draft);
  const [isPending, setIsPending] = useState(false);
  const [failedValues, setFailedValues] = useState(null);
  const cancelSubmit = useEffectEvent(() => mutation.cancel().catch(crashReporter.recordError));

  // A failed Submit carries the values as they were, and would hold up the saves of later edits.
  useEffect(() => {
    if (step !== STEPS.review) cancelSubmit();
  }, [step]);

  async function submitWith(enqueue, accountValues) {
    setIsPending(true);
    setFailedValues(null);
    try {
      await autosave.save();
      await enqueue({ values: form.getValues(), accountValues });
    } catch (error) {
      setFailedValues(accountValues);
      if (hasErrors(error.fieldErrors ?? {})) openErrors(error.fieldErrors);
      throw error;
    } finally {
      setIsPending(false);
    }
  }

  // If only the response was lost, the account exists, and the same command replays that response.
  const { data: account } = useAccountQuery(mutation.hasFailed && failedValues ? draft.id : null);
  const isAccountCreated = Boolean(account);
  const replaySubmit = useEffectEvent(() => {
    hideToast();
    const replay = mutation.send({ values: form.getValues(), accountValues: failedValues });
    // After another failure, the agent still has Submit and "Save on this phone".
    replay.then(onRecovered, () => {});
  });
  useEffect(() => {
    if (isAccountCreated) replaySubmit();
  }, [isAccountCreated]);

  return {
    ...mutation,
    isPending,
    send: (accountValues) => submitWith(mutation.send, accountValues),
    saveOnPhone: (accountValues) => submitWith(mutation.saveOnPhone, accountValues),
  };
}
