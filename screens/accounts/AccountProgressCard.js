import { StyleSheet, View } from 'react-native';

import { AppText, BadgeRow, Card } from '../../components';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { formatDate } from '../../formatting';
import { SyncBadge } from '../common/SyncBadge';
import { KitNumberCard } from './KitNumberCard';

const BAR_COLORS = {
  done: COLORS.success,
  current: COLORS.accent,
  failed: COLORS.danger,
  upcoming: COLORS.divider,
};

const UNVERIFIED_KYC_STAGES = {
  pending_kyc: { label: 'KYC', caption: 'Next step', state: 'current' },
  pending_verification: { label: 'KYC', caption: 'Awaiting result', state: 'current' },
  kyc_failed: { label: 'KYC', caption: 'Needs a retry', state: 'failed' },
};

const UNSENT_SUBMIT_STAGE = { label: 'Saved', caption: 'On this phone', state: 'current' };
const CURRENT_KIT_STAGE = { label: 'Instakit', caption: 'Next step', state: 'current' };
const UPCOMING_KIT_STAGE = { label: 'Instakit', caption: 'After KYC', state: 'upcoming' };

function listStages(account, isSubmitUnsent, timeZone) {
  const { status, submittedAt, kycVerifiedAt, activatedAt } = account;
  const createDoneStage = (label, at) => ({
    label,
    caption: formatDate(at, timeZone),
    state: 'done',
  });
  const unissuedKitStage = status === 'kyc_verified' ? CURRENT_KIT_STAGE : UPCOMING_KIT_STAGE;

  return [
    isSubmitUnsent ? UNSENT_SUBMIT_STAGE : createDoneStage('Submitted', submittedAt),
    UNVERIFIED_KYC_STAGES[status] ?? createDoneStage('KYC verified', kycVerifiedAt),
    status === 'active' ? createDoneStage('Kit issued', activatedAt) : unissuedKitStage,
  ];
}

export function AccountProgressCard({ account, isSubmitUnsent, timeZone }) {
  return (
    <Card>
      <View style={styles.stages}>
        {listStages(account, isSubmitUnsent, timeZone).map(({ label, caption, state }) => (
          <View key={label} accessible style={styles.stage}>
            <View style={[styles.bar, { backgroundColor: BAR_COLORS[state] }]} />
            <AppText
              variant="label"
              color={state === 'upcoming' ? COLORS.textSecondary : undefined}
            >
              {label}
            </AppText>
            <AppText variant="caption">{caption}</AppText>
          </View>
        ))}
      </View>
      {account.kitNumber ? <KitNumberCard kitNumber={account.kitNumber} /> : null}
      {account.syncState && (
        <BadgeRow>
          <SyncBadge record={account} />
        </BadgeRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', gap: SPACING.sm },
  stage: { flex: 1 },
  bar: { height: 6, marginBottom: SPACING.sm, borderRadius: RADII.pill },
});
