import { ConfirmSheet, Notice } from '../../components';
import { useCommandActions } from '../../queries/unsentChanges';
import { showErrorToast } from '../common/showErrorToast';
import { getCommandDetails } from './commandDetails';

export function DiscardChangeSheet({ command, onClose }) {
  const { discard, listDependents } = useCommandActions();
  const { title, customerName } = getCommandDetails(command);
  const dependentTitles = listDependents(command).map(
    (dependent) => getCommandDetails(dependent).title,
  );

  return (
    <ConfirmSheet
      title="Discard this change?"
      subtitle={`${title} · ${customerName}`}
      message="It is removed from this phone and will not be sent. This cannot be undone."
      confirmLabel="Discard change"
      confirmVariant="danger"
      cancelLabel="Keep it"
      onConfirm={() => discard(command).then(onClose, showErrorToast)}
      onClose={onClose}
    >
      {dependentTitles.length > 0 && (
        <Notice
          tone="warning"
          message={`These depend on it and are discarded too: ${dependentTitles.join(', ')}.`}
        />
      )}
    </ConfirmSheet>
  );
}
