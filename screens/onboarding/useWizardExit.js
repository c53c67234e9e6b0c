import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { ConfirmSheet, showToast } from '../../components';
import { useObservable } from '../../queries/useObservable';
import { createExitAction } from './exitAction';

// What Android's back button and the iOS swipe dispatch.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Controls every way out of the wizard. Render `unsavedSheet` in the screen.
 * - `close()` stores the draft and goes back; if storing fails, it asks first.
 * - `finish(route?)` leaves a draft that was submitted, discarded or replaced, without saving.
 *
 * @param {(() => void) | null} options.onStepBack Handles the system's back action; null at step 1.
 * @param {boolean} options.isLocked Ignores the agent's attempts to leave.
 */
export function useWizardExit({ draftId, autosave, onStepBack, isLocked }) {
  const navigation = useNavigation();
  const hasExitedRef = useRef(false);
  const [unsavedAction, setUnsavedAction] = useState(null);
  // When nothing needs intercepting, iOS keeps its interactive swipe.
  const isIntercepting = useObservable(
    autosave.status,
    (status) => Boolean(onStepBack) || status === 'saving' || status === 'failed',
  );

  function exit(action) {
    if (hasExitedRef.current) return;
    hasExitedRef.current = true;
    navigation.dispatch(action);
  }

  async function saveAndExit(action) {
    if (isLocked) return;
    if (!(await autosave.trySave())) return setUnsavedAction(action);
    if (autosave.status.getValue() === 'saved') {
      showToast({ type: 'success', message: 'Draft saved. Find it in Accounts, under Drafts.' });
    }
    exit(action);
  }

  function exitWithoutSaving(action) {
    autosave.stop();
    setUnsavedAction(null);
    exit(action);
  }

  usePreventRemove(isIntercepting, ({ data: { action } }) => {
    const isStepBack = onStepBack && !isLocked && BACK_ACTION_TYPES.includes(action.type);
    if (hasExitedRef.current) navigation.dispatch(action);
    else if (isStepBack) onStepBack();
    else saveAndExit(action);
  });

  return {
    close: () => saveAndExit(CommonActions.goBack()),
    finish: (route) =>
      exitWithoutSaving(createExitAction(navigation.getState(), { goneDraftId: draftId, route })),
    unsavedSheet: (
      <ConfirmSheet
        isVisible={unsavedAction !== null}
        title="Leave without saving?"
        message="This phone could not store your latest changes. If you leave now, they are lost."
        confirmLabel="Leave without saving"
        confirmVariant="danger"
        cancelLabel="Keep editing"
        onConfirm={() => exitWithoutSaving(unsavedAction)}
        onClose={() => setUnsavedAction(null)}
      />
    ),
  };
}
