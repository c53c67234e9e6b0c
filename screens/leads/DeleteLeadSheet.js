import { AppText, BottomSheet, Button, ConfirmSheet, Notice, showToast } from '../../components';
import { COLORS } from '../../constants/theme';
import { useDeleteLeadMutation } from '../../queries/leads';
import { useIsOnline } from '../../queries/useServerQuery';
import { showErrorToast } from '../common/showErrorToast';

/** Confirms the deletion of `lead`, or says why a converted lead cannot be deleted. */
export function DeleteLeadSheet({ lead, onDeleted, onClose }) {
  const deleteLead = useDeleteLeadMutation();
  const isOnline = useIsOnline();

  async function confirmDeletion() {
    try {
      await deleteLead(lead);
    } catch (error) {
      showErrorToast(error);
      return;
    }
    onDeleted();
    showToast({ type: 'success', message: 'Lead deleted' });
  }

  if (lead.status === 'converted') {
    return (
      <BottomSheet
        title="This lead can't be deleted"
        onClose={onClose}
        footer={<Button title="OK" onPress={onClose} />}
      >
        <AppText color={COLORS.textSecondary}>
          It has been converted, so it stays as part of the account&apos;s history.
        </AppText>
      </BottomSheet>
    );
  }

  const dependents = lead.draftId
    ? 'status history, follow-ups and account draft'
    : 'status history and follow-ups';
  return (
    <ConfirmSheet
      title="Delete this lead?"
      subtitle={lead.fullName}
      message={`Its ${dependents} will be deleted too. This cannot be undone.`}
      confirmLabel="Delete"
      confirmVariant="danger"
      cancelLabel="Keep lead"
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {!isOnline && (
        <Notice tone="warning" icon="wifi-off" message="Deleting needs a connection." />
      )}
    </ConfirmSheet>
  );
}
