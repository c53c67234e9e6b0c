import { StyleSheet, View } from 'react-native';

import { AppText, StepProgress } from '../../components';
import { SPACING } from '../../constants/theme';
import { formatRelativeDay } from '../../formatting';
import { SyncBadge } from '../common/SyncBadge';
import { formatDraftStep, STEP_COUNT } from './applicationText';

/** The step that a draft has reached, and when it was saved or that it is not sent yet. */
export function DraftProgress({ draft, timeZone }) {
  return (
    <>
      <StepProgress variant="card" step={draft.currentStep} stepCount={STEP_COUNT} />
      <View style={styles.footer}>
        <AppText variant="caption" style={styles.step}>
          {formatDraftStep(draft)}
        </AppText>
        {draft.syncState ? (
          <SyncBadge record={draft} />
        ) : (
          <AppText variant="caption">{formatRelativeDay(draft.updatedAt, timeZone)}</AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  step: { flex: 1 },
});
