import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  ActionBar,
  AppText,
  Button,
  Card,
  IconTile,
  MotionView,
  ScreenBody,
} from '../../components';
import { COLORS, SPACING, TONES } from '../../constants/theme';
import { ROUTES } from '../../navigation/routes';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { describePendingVerification } from './describePendingVerification';
import { IdDetailsCard } from './IdDetailsCard';

const VERIFIED = { icon: 'check', tone: 'success', title: 'KYC verified' };

function describeProgress(account, isVerifying) {
  if (account.status === 'active') return { ...VERIFIED, message: 'This account is active.' };
  if (account.status === 'kyc_verified') {
    return { ...VERIFIED, message: 'Issue an Instakit to make the account active.' };
  }
  if (isVerifying) {
    return { tone: 'info', title: 'Verifying the ID', message: 'This takes a few seconds.' };
  }
  return {
    icon: account.syncState ? 'upload-cloud' : 'clock',
    tone: 'violet',
    title: 'Pending verification',
    message: describePendingVerification(account),
  };
}

/**
 * The body and action of the KYC screen from Verify on.
 * @param {boolean} props.isVerifying The screen is waiting for the request's first attempt.
 */
export function KycProgress({ account, isVerifying }) {
  const navigation = useNavigation();
  const { icon, tone, title, message } = describeProgress(account, isVerifying);

  return (
    <>
      <ScreenBody>
        <ConnectionBanner />
        <Card style={styles.card}>
          <MotionView key={title} animation="zoom">
            <IconTile icon={icon} tone={tone} size={76}>
              <ActivityIndicator size="large" color={TONES[tone].text} />
            </IconTile>
          </MotionView>
          <View role="status" aria-live="polite" style={styles.texts}>
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            <AppText color={COLORS.textSecondary} align="center">
              {message}
            </AppText>
          </View>
        </Card>
        <IdDetailsCard customer={account.customer} />
      </ScreenBody>
      <ActionBar>
        {account.status === 'kyc_verified' ? (
          <Button
            variant="accent"
            icon="package"
            title="Issue Instakit"
            onPress={() => navigation.replace(ROUTES.issueKit, { accountId: account.id })}
          />
        ) : (
          <Button
            title={isVerifying ? 'Verifying' : 'Done'}
            isLoading={isVerifying}
            onPress={navigation.goBack}
          />
        )}
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xxl },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
});
