import { ConfirmSheet } from '../../components';

/** Asks whether to discard a changed form. */
export function DiscardSheet({ isVisible, onConfirm, onClose }) {
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Discard your changes?"
      message="What you entered here will not be saved."
      confirmLabel="Discard"
      confirmVariant="danger"
      cancelLabel="Keep editing"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
