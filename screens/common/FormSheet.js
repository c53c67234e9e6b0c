import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { BottomSheet } from '../../components';
import { DiscardSheet } from './DiscardSheet';

/**
 * A `BottomSheet` that asks before it closes a changed `form`. The question replaces the sheet,
 * and `form` keeps its values meanwhile.
 */
export function FormSheet({ form, onClose, ...sheetProps }) {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming) {
    return <DiscardSheet isVisible onConfirm={onClose} onClose={() => setIsConfirming(false)} />;
  }
  return <BottomSheet {...sheetProps} onClose={isDirty ? () => setIsConfirming(true) : onClose} />;
}
