import { getDueSection } from '@swagat/rules';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, IconTile, Touchable } from '../../components';
import { DUE_SECTION_LABELS } from '../../constants/labels';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { useBankCalendar } from '../../context/BankCalendarContext';
import { formatDateTime, formatDueTime, joinDetails } from '../../formatting';
import { SyncBadge } from '../common/SyncBadge';

export function getFollowUpTitle(followUp) {
  return followUp.note || 'Follow-up';
}

/** An open follow-up. A press on its text reschedules it. */
export function OpenFollowUpRow({ followUp, isEditable, onReschedule, onComplete }) {
  const { timeZone, todayRange } = useBankCalendar();
  const section = getDueSection(followUp.dueAt, todayRange);
  const { icon, tone, label } = DUE_SECTION_LABELS[section];
  const isOverdue = section === 'overdue';
  const Container = isEditable ? Touchable : View;

  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Container style={styles.texts} {...(isEditable && { onPress: onReschedule })}>
        <AppText variant="bodyStrong">{getFollowUpTitle(followUp)}</AppText>
        <AppText variant="caption" color={isOverdue ? COLORS.danger : undefined}>
          {joinDetails(isOverdue && label, formatDueTime(followUp.dueAt, timeZone))}
        </AppText>
        {isEditable && (
          <AppText variant="label" color={COLORS.link}>
            Reschedule
          </AppText>
        )}
        <SyncBadge record={followUp} style={styles.badge} />
      </Container>
      {isEditable && (
        <Button
          title="Done"
          aria-label={`Done: ${getFollowUpTitle(followUp)}`}
          variant="outline"
          size="small"
          onPress={onComplete}
        />
      )}
    </View>
  );
}

export function DoneFollowUpRow({ followUp }) {
  const { timeZone } = useBankCalendar();

  return (
    <View style={styles.row}>
      <IconTile icon="check" tone="success" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={COLORS.textSecondary}>
          {getFollowUpTitle(followUp)}
        </AppText>
        <AppText>{followUp.outcome}</AppText>
        <AppText variant="caption">
          {joinDetails('Done', formatDateTime(followUp.doneAt, timeZone))}
        </AppText>
        <SyncBadge record={followUp} style={styles.badge} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1, minHeight: SIZES.touchTarget },
  badge: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
