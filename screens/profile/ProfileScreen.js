import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Avatar,
  Button,
  Card,
  DetailRow,
  Divider,
  MenuRow,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components';
import { DELETION_STATUS_LABELS, ROLE_LABELS } from '../../constants/labels';
import { COLORS, SPACING } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { formatDate, formatPlural, joinDetails } from '../../formatting';
import { ROUTES } from '../../navigation/routes';
import { useDeletionRequestQuery } from '../../queries/deletionRequests';
import { useSyncStatus } from '../../queries/unsentChanges';
import { OfflineBanner } from '../common/ConnectionBanner';
import { SignOutSheet } from './SignOutSheet';

function describeUnsentChanges({ unsentCount, refusedCount }) {
  if (refusedCount > 0)
    return { tone: 'danger', subtitle: `${formatPlural(refusedCount, 'change')} to review` };
  if (unsentCount > 0)
    return { tone: 'warning', subtitle: `${formatPlural(unsentCount, 'change')} not sent yet` };
  return { tone: 'success', subtitle: 'Everything is sent' };
}

function describeDeletionRequest(request, timeZone) {
  if (!request) return 'Ask the bank to delete your data';
  return joinDetails(
    DELETION_STATUS_LABELS[request.status].label,
    formatDate(request.requestedAt, timeZone),
  );
}

export function ProfileScreen({ navigation }) {
  const { agent, branch, timeZone } = useSession();
  const { appVersion } = useServices();
  const syncStatus = useSyncStatus();
  const { data: deletionRequest } = useDeletionRequestQuery();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen>
      <ScreenBody header={<ProfileHeader agent={agent} />}>
        <OfflineBanner />
        <Card>
          <DetailRow label="Branch" value={joinDetails(branch.name, branch.code)} />
          <DetailRow label="Role" value={ROLE_LABELS[agent.role].label} />
          <DetailRow label="App version" value={appVersion} />
        </Card>
        <Card>
          <MenuRow
            icon="upload-cloud"
            title="Unsent changes"
            {...describeUnsentChanges(syncStatus)}
            onPress={() => navigation.navigate(ROUTES.unsentChanges)}
          />
          <Divider />
          <MenuRow
            icon="lock"
            title="Change password"
            subtitle="Signs out your other phones"
            onPress={() => navigation.navigate(ROUTES.changePassword)}
          />
          <Divider />
          <MenuRow
            icon="trash-2"
            tone="danger"
            title="Request data deletion"
            subtitle={describeDeletionRequest(deletionRequest, timeZone)}
            onPress={() => navigation.navigate(ROUTES.dataDeletion)}
          />
        </Card>
        <Button
          title="Sign out"
          icon="log-out"
          variant="outline"
          onPress={() => setIsSigningOut(true)}
        />
      </ScreenBody>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}

function ProfileHeader({ agent }) {
  return (
    <ScreenHeader>
      <View style={styles.identity}>
        <Avatar name={agent.name} tone="accent" size={80} />
        <View>
          <AppText role="heading" variant="title" color={COLORS.onHeader} align="center">
            {agent.name}
          </AppText>
          <AppText color={COLORS.onHeaderSecondary} align="center">
            {agent.email}
          </AppText>
        </View>
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
});
