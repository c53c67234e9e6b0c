import { Badge, createRetryAction, HeaderBadge, Notice } from '../../components';
import { getErrorMessage } from '../../constants/messages';
import { useObservable } from '../../queries/useObservable';

/** Says "Saved" only while everything on screen is stored on the phone. */
export function SaveStatusBadge({ autosave }) {
  const status = useObservable(autosave.status);
  if (status === 'saved') return <HeaderBadge label="Saved" icon="check" />;
  if (status === 'saving') return <HeaderBadge label="Saving…" />;
  if (status === 'failed') return <Badge label="Not saved" icon="alert-circle" tone="danger" />;
  return null;
}

export function StorageFailureNotice({ autosave }) {
  const hasFailed = useObservable(autosave.status, (status) => status === 'failed');
  if (!hasFailed) return null;

  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      message={getErrorMessage({ code: 'storage_failed' })}
      action={createRetryAction(autosave.trySave)}
    />
  );
}
