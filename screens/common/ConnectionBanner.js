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
 * The one notice about being offline, or about changes that the server refused.
 * @param {number} [props.updatedAt] When the screen's data was fetched, if not with the snapshot.
 */
export function ConnectionBanner({ updatedAt }) {
  const navigation = useNavigation();
  const { timeZone } = useSession();
  const status = useSyncStatus();

  if (!status.isOnline) {
    const message = describeOfflineState({
      ...status,
      timeZone,
      updatedAt: updatedAt ?? status.updatedAt,
    });
    return <Notice tone="warning" icon="wifi-off" message={message} />;
  }
  if (status.refusedCount === 0) return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      message={`${formatPlural(status.refusedCount, 'change')} could not be sent.`}
      action={{ title: 'Review', onPress: () => navigation.navigate(ROUTES.unsentChanges) }}
    />
  );
}
