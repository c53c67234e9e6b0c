import { ConfirmSheet, Notice } from '../../components';
import { useSession } from '../../context/SessionContext';
import { formatPlural } from '../../formatting';
import { useSyncStatus } from '../../queries/unsentChanges';

export function SignOutSheet({ onClose }) {
  const { signOut } = useSession();
  const { unsentCount } = useSyncStatus();

  return (
    <ConfirmSheet
      title="Sign out?"
      message="You will need a connection to sign in again."
      confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Yes, sign out'}
      cancelLabel="Stay signed in"
      onConfirm={signOut}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="upload-cloud"
          title={`${formatPlural(unsentCount, 'change')} not sent yet`}
          message="Unsent work stays on this phone, hidden from others. It is sent when you next sign in here."
        />
      )}
    </ConfirmSheet>
  );
}
