import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '../../components';
import { LEAD_STATUS_LABELS } from '../../constants/labels';
import { COLORS, RADII, SPACING, TONES } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { formatDateTime, joinDetails } from '../../formatting';

const MARKER_SIZE = 12;

/** @param {object[]} props.events A lead's status events, newest first. */
export function StatusHistoryCard({ events, action }) {
  return (
    <Card title="Status history" action={action}>
      <View>
        {events.map((event, index) => (
          <StatusEvent
            key={event.id}
            event={event}
            isNewest={index === 0}
            isOldest={index === events.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

function describeAuthor({ from, byAgentId, byAgentName }, agent) {
  const isOwn = byAgentId === agent.id;
  if (from === null) return `Added by ${isOwn ? 'you' : byAgentName}`;
  return isOwn ? null : `By ${byAgentName}`;
}

function StatusEvent({ event, isNewest, isOldest }) {
  const { agent, timeZone } = useSession();
  const { label, tone } = LEAD_STATUS_LABELS[event.to];

  return (
    <View accessible testID="status-event" style={styles.event}>
      <View style={styles.track}>
        <View style={[styles.marker, isNewest && { backgroundColor: TONES[tone].text }]} />
        {!isOldest && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, !isOldest && styles.spacedTexts]}>
        <AppText variant="bodyStrong">{label}</AppText>
        {event.note ? (
          <AppText variant="caption" color={COLORS.text}>
            {event.note}
          </AppText>
        ) : null}
        <AppText variant="caption">
          {joinDetails(describeAuthor(event, agent), formatDateTime(event.at, timeZone))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: SPACING.md },
  track: { alignItems: 'center', gap: 5, paddingTop: 5 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.outline,
  },
  connector: { flex: 1, width: 2, borderRadius: RADII.pill, backgroundColor: COLORS.divider },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: SPACING.md },
});
