import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../components';
import { COLORS } from '../../constants/theme';
import { useObservable } from '../../queries/useObservable';
import { DiscardDraftSheet } from './DiscardDraftSheet';

/** Shown once there is something to discard. */
export function DiscardDraftButton({ draft, form, autosave, disabled, onDiscarded }) {
  const isEmpty = useObservable(autosave.status, (status) => status === 'empty');
  const [isConfirming, setIsConfirming] = useState(false);
  if (isEmpty) return null;

  async function askToDiscard() {
    Keyboard.dismiss();
    // A save that was still scheduled would bring the draft back.
    await autosave.trySave();
    setIsConfirming(true);
  }

  function handleDiscarded() {
    setIsConfirming(false);
    onDiscarded();
  }

  return (
    <>
      <Button
        title="Discard draft"
        variant="text"
        icon="trash-2"
        color={COLORS.danger}
        disabled={disabled}
        style={styles.button}
        onPress={askToDiscard}
      />
      {isConfirming && (
        <DiscardDraftSheet
          draft={{ ...draft, customer: form.getValues('customer') }}
          onDiscarded={handleDiscarded}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
