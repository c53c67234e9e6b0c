import { useState } from 'react';

import { canDetachDraft, hasFieldConflict, useCommandActions } from '../../queries/unsentChanges';
import { showErrorToast } from '../common/showErrorToast';
import { ConflictSheet } from './ConflictSheet';

/**
 * The remedies that settle a refusal without editing. Returns `{ remedies, sheet }`: `Button` props
 * for each remedy, and an element to render with them.
 * @param {(outcome: { recordId: string }) => void} [onResolved] Called once the work is queued again.
 */
export function useRefusalRemedies(command, onResolved) {
  const { detachDraft, resubmitDraft } = useCommandActions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleResolved(outcome) {
    setIsSheetVisible(false);
    onResolved?.(outcome);
  }

  function createRemedy(title, requeue) {
    const onPress = () =>
      requeue().then((recordId) => handleResolved({ recordId }), showErrorToast);
    return { title, onPress };
  }

  function createResubmitRemedy(title, leadAction) {
    return createRemedy(title, () =>
      resubmitDraft(command, leadAction).then(() => command.recordId),
    );
  }

  function listRemedies() {
    if (hasFieldConflict(command)) {
      return [{ title: 'Choose what to keep', onPress: () => setIsSheetVisible(true) }];
    }
    if (command.error?.code === 'lead_lost') {
      return [
        createResubmitRemedy('Reopen the lead and submit', 'reopen'),
        createResubmitRemedy('Submit without the lead', 'detach'),
      ];
    }
    if (!canDetachDraft(command)) return [];
    const title =
      command.type === 'submitDraft' ? 'Submit without the lead' : 'Keep as a new draft';
    return [createRemedy(title, () => detachDraft(command))];
  }

  return {
    remedies: listRemedies(),
    sheet: isSheetVisible && hasFieldConflict(command) && (
      <ConflictSheet
        command={command}
        onResolved={handleResolved}
        onClose={() => setIsSheetVisible(false)}
      />
    ),
  };
}
