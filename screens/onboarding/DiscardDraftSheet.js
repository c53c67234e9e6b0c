import { ConfirmSheet, showToast } from '../../components';
import { useDiscardDraftMutation } from '../../queries/drafts';
import { showErrorToast } from '../common/showErrorToast';

function describeConsequences({ customer, leadId }) {
  const fullName = customer.fullName.trim();
  const subject = fullName ? `Everything entered for ${fullName}` : 'Everything entered';
  const ending = leadId ? 'The lead stays, and can be converted again.' : 'This cannot be undone.';
  return `${subject} will be deleted, with any follow-ups on this draft. ${ending}`;
}

/** Confirms and discards `draft`. Mount it while it is shown. */
export function DiscardDraftSheet({ draft, onDiscarded, onClose }) {
  const discardDraft = useDiscardDraftMutation();

  async function confirmDiscard() {
    try {
      await discardDraft(draft);
    } catch (error) {
      showErrorToast(error);
      return;
    }
    showToast({ type: 'success', message: 'Draft discarded.' });
    onDiscarded();
  }

  return (
    <ConfirmSheet
      title="Discard this draft?"
      message={describeConsequences(draft)}
      confirmLabel="Discard draft"
      confirmVariant="danger"
      cancelLabel="Keep draft"
      onConfirm={confirmDiscard}
      onClose={onClose}
    />
  );
}
