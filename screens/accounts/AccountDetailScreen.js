import { useState } from 'react';

import {
  ActionBar,
  Button,
  Card,
  DetailBody,
  HeaderActions,
  Screen,
  ScreenHeader,
} from '../../components';
import { COLORS } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { joinDetails } from '../../formatting';
import { openLinkedScreen } from '../../navigation/openLinkedScreen';
import { ROUTES } from '../../navigation/routes';
import { useApplicationQuery, useIsSubmitUnsent } from '../../queries/applications';
import { useFollowUpPrefetch } from '../../queries/followUps';
import { useRefusedCommand } from '../../queries/unsentChanges';
import { ColleagueNotice } from '../common/ColleagueNotice';
import { OfflineBanner } from '../common/ConnectionBanner';
import { createContactActions } from '../common/contactActions';
import { RecordPlaceholder } from '../common/RecordPlaceholder';
import { FollowUpsCard } from '../followUps/FollowUpsCard';
import { FollowUpSheet } from '../followUps/FollowUpSheet';
import { DiscardDraftSheet } from '../onboarding/DiscardDraftSheet';
import { RefusalNotice } from '../sync/RefusalNotice';
import { AccountProgressCard } from './AccountProgressCard';
import { AccountStatusBadge } from './AccountStatusBadge';
import { AccountStatusNotice } from './AccountStatusNotice';
import { ApplicationCards } from './ApplicationCards';
import { getAccountTypeLabel, getCustomerName } from './applicationText';
import { DraftProgress } from './DraftProgress';

const NEXT_ACTIONS = {
  draft: { title: 'Continue draft', routeName: ROUTES.wizard },
  pending_kyc: { title: 'Run KYC', icon: 'shield', routeName: ROUTES.kyc },
  kyc_failed: { title: 'Edit details and retry', routeName: ROUTES.editIdentity },
  kyc_verified: {
    title: 'Issue Instakit',
    icon: 'package',
    variant: 'accent',
    routeName: ROUTES.issueKit,
  },
};

export function AccountDetailScreen({ navigation, route }) {
  const { accountId, draftId, isJustSubmitted } = route.params;
  const id = accountId ?? draftId;
  const { timeZone } = useSession();
  const query = useApplicationQuery(id);
  useFollowUpPrefetch('account', id, query);
  const isSubmitUnsent = useIsSubmitUnsent(id);
  const refusedCommand = useRefusedCommand(id);
  const [isAddingFollowUp, setIsAddingFollowUp] = useState(false);
  // `{ draft, isDone }`. It keeps a discarded draft in view while the screen closes.
  const [discard, setDiscard] = useState(null);
  const application = query.data ?? discard?.draft;
  const isOwn = query.isOwn || discard !== null;

  if (!application) {
    const subject = draftId ? 'this draft' : 'this account';
    return (
      <RecordPlaceholder title={draftId ? 'Draft' : 'Account'} subject={subject} query={query} />
    );
  }

  const isDraft = application.status === 'draft';
  const addFollowUp = () => setIsAddingFollowUp(true);

  function closeDiscardedDraft() {
    setDiscard({ ...discard, isDone: true });
    navigation.goBack();
  }

  function followRecord({ recordId }) {
    if (recordId && recordId !== id) navigation.replaceParams({ draftId: recordId });
  }

  return (
    <Screen>
      <DetailBody
        header={
          <DetailHeader
            application={application}
            navigation={navigation}
            onAddFollowUp={isOwn ? addFollowUp : undefined}
          />
        }
        onRefresh={query.refresh}
      >
        {refusedCommand ? (
          <RefusalNotice command={refusedCommand} onResolved={followRecord} />
        ) : (
          // The status notice of an unsent application says the same.
          !isSubmitUnsent && <OfflineBanner />
        )}
        {!isOwn && <ColleagueNotice record={application} />}
        {isDraft ? (
          <Card>
            <DraftProgress draft={application} timeZone={timeZone} />
          </Card>
        ) : (
          <>
            <AccountStatusNotice
              account={application}
              isOwn={isOwn}
              isJustSubmitted={isJustSubmitted}
              isSubmitUnsent={isSubmitUnsent}
            />
            <AccountProgressCard
              account={application}
              isSubmitUnsent={isSubmitUnsent}
              timeZone={timeZone}
            />
          </>
        )}
        <ApplicationCards application={application} timeZone={timeZone}>
          <FollowUpsCard record={application} isOwn={isOwn} onAdd={addFollowUp} />
        </ApplicationCards>
        {isDraft && isOwn && (
          <Button
            variant="text"
            icon="trash-2"
            title="Discard draft"
            color={COLORS.danger}
            onPress={() => setDiscard({ draft: application, isDone: false })}
          />
        )}
      </DetailBody>
      {isOwn && <NextActionBar application={application} navigation={navigation} />}
      {isAddingFollowUp && (
        <FollowUpSheet target={application} onClose={() => setIsAddingFollowUp(false)} />
      )}
      {isDraft && discard && !discard.isDone && (
        <DiscardDraftSheet
          draft={application}
          onDiscarded={closeDiscardedDraft}
          onClose={() => setDiscard(null)}
        />
      )}
    </Screen>
  );
}

function DetailHeader({ application, navigation, onAddFollowUp }) {
  const { customer, leadId, branchName, status } = application;
  const actions = [
    ...createContactActions(customer.mobile),
    onAddFollowUp && { icon: 'calendar', label: 'Add follow-up', onPress: onAddFollowUp },
    leadId && {
      icon: 'user',
      label: 'View lead',
      onPress: () => openLinkedScreen(navigation, ROUTES.leadDetail, { leadId }),
    },
  ];

  return (
    <ScreenHeader
      title={getCustomerName(application)}
      subtitle={joinDetails(getAccountTypeLabel(application), branchName)}
      onBack={navigation.goBack}
      right={<AccountStatusBadge status={status} />}
    >
      {actions.some(Boolean) && <HeaderActions actions={actions} />}
    </ScreenHeader>
  );
}

function NextActionBar({ application: { id, status }, navigation }) {
  if (!NEXT_ACTIONS[status]) return null;
  const { routeName, ...buttonProps } = NEXT_ACTIONS[status];
  const params = status === 'draft' ? { draftId: id } : { accountId: id };

  return (
    <ActionBar>
      <Button {...buttonProps} onPress={() => navigation.navigate(routeName, params)} />
    </ActionBar>
  );
}
