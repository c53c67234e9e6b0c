import { pickDraftValues } from '@swagat/rules';
import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSaveDraftMutation } from '../../queries/drafts';
import { createAutosave } from './autosave';

/** Returns a `createAutosave` object that follows `form`, and also saves when the app is left. */
export function useAutosave(draft, form) {
  const { appState } = useServices();
  const saveDraft = useSaveDraftMutation(draft);
  const [autosave] = useState(() =>
    createAutosave({
      initialContent: { values: pickDraftValues(draft), currentStep: draft.currentStep },
      isStored: !draft.isNew,
      saveDraft,
    }),
  );

  useEffect(() => {
    const unsubscribeForm = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => autosave.update({ values: pickDraftValues(values) }),
    });
    const unsubscribeAppState = appState.subscribe((isActive) => {
      if (!isActive) autosave.trySave();
    });
    return () => {
      unsubscribeForm();
      unsubscribeAppState();
      // A render error or an expired session unmounts the wizard without any navigation.
      autosave.trySave();
    };
  }, [appState, autosave, form]);

  return autosave;
}
