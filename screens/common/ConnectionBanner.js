import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components';
import { useSession } from '../../context/SessionContext';
import { formatDateTime, formatPlural } from '../../formatting';
import { ROUTES } from '../../navigation/routes';
import { useSyncStatus } from '../../queries/unsentChanges';

function describeOfflineState({ unsentCount, updatedAt, timeZone }) {
  const sentences = ['No connection.'];
  if (unsentCount > 0) {
    const subject = `${formatPlural(unsentCount, 'change')} ${unsentCount === 1 ? 'is' : 'are'}`;
    sentences.push(`${subject} safe on this phone and will be sent later.`);
  }
  if (updatedAt) sentences.push(`Updated: ${formatDateTime(updatedAt, timeZone)}.`);
  return sentences.join(' ');
}

/**
 * Says that the phone is offline, and how old its data is.
 * @param {number} [props.updatedAt] When the screen's data was fetched, if not with the snapshot.
 */
export function OfflineBanner({ updatedAt }) {
  const { timeZone } = useSession();
  const status = useSyncStatus();
  if (status.isOnline) return null;

  const message = describeOfflineState({
    ...status,
    timeZone,
    updatedAt: updatedAt ?? status.updatedAt,
  });
  return <Notice tone="warning" icon="wifi-off" message={message} />;
}

/** A tab's one banner: `OfflineBanner`, or else the number of changes that the server refused. */
export function ConnectionBanner({ updatedAt }) {
  const navigation = useNavigation();
  const { isOnline, refusedCount } = useSyncStatus();
  if (!isOnline || refusedCount === 0) return <OfflineBanner updatedAt={updatedAt} />;

  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      message={`${formatPlural(refusedCount, 'change')} could not be sent.`}
      action={{ title: 'Review', onPress: () => navigation.navigate(ROUTES.unsentChanges) }}
    />
  );
}
