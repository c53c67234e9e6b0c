import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { DiscardSheet } from './DiscardSheet';

function DiscardGuard({ form, isLeavingAllowedRef }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  function discardChanges() {
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  }

  return (
    <DiscardSheet
      isVisible={pendingAction !== null}
      onConfirm={discardChanges}
      onClose={() => setPendingAction(null)}
    />
  );
}

/**
 * Makes every way of leaving a changed form ask first. Render `guard` in the screen, and call
 * `allowLeaving()` after a save, before navigating.
 */
export function useDiscardGuard(form) {
  const isLeavingAllowedRef = useRef(false);
  return {
    guard: <DiscardGuard form={form} isLeavingAllowedRef={isLeavingAllowedRef} />,
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
