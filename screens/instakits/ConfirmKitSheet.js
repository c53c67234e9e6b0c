import { useState } from 'react';

import { ConfirmSheet, DetailRow, Notice, playErrorHaptic } from '../../components';
import { getErrorMessage } from '../../constants/messages';
import { getAccountTypeLabel } from '../accounts/applicationText';
import { KitNumberCard } from '../accounts/KitNumberCard';

/**
 * @param {() => Promise<void>} props.onConfirm A rejection is shown in the sheet rather than as a
 *   toast, so that it disappears with the sheet if the kit turns out to be issued.
 */
export function ConfirmKitSheet({ account, kit, onConfirm, onClose }) {
  const [error, setError] = useState(null);

  async function confirmIssue() {
    try {
      await onConfirm();
    } catch (issueError) {
      playErrorHaptic();
      setError(issueError);
    }
  }

  return (
    <ConfirmSheet
      title="Issue this kit?"
      message={!error && 'Check the number against the kit in your hand. This cannot be undone.'}
      confirmLabel={error ? 'Try again' : 'Confirm and issue'}
      confirmVariant="accent"
      onConfirm={confirmIssue}
      onClose={onClose}
    >
      {error && (
        <Notice
          tone="danger"
          title="Keep the kit for now"
          message={`${getErrorMessage(error)} A kit is never issued twice.`}
        />
      )}
      <KitNumberCard kitNumber={kit.kitNumber} isIssued={false} />
      <DetailRow label="Customer" value={account.customer.fullName} />
      <DetailRow label="Account" value={getAccountTypeLabel(account)} />
    </ConfirmSheet>
  );
}
