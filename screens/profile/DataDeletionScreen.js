import { useState } from 'react';

import {
  ActionBar,
  Button,
  Card,
  ConfirmSheet,
  DetailSkeleton,
  IconTile,
  LoadErrorCard,
  Notice,
  RowContent,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components';
import { useSession } from '../../context/SessionContext';
import { formatDateTime } from '../../formatting';
import {
  useDeletionRequestQuery,
  useRequestDeletionMutation,
} from '../../queries/deletionRequests';
import { showErrorToast } from '../common/showErrorToast';

const CONSEQUENCES = [
  {
    icon: 'user-x',
    tone: 'danger',
    title: 'Your details are erased',
    subtitle: 'The bank removes your name and e-mail from Swagat.',
  },
  {
    icon: 'lock',
    tone: 'warning',
    title: 'You can no longer sign in',
    subtitle: 'Until the bank completes the request, you can keep working.',
  },
  {
    icon: 'users',
    tone: 'info',
    title: 'Your customers are looked after',
    subtitle: 'Their leads and accounts pass to a colleague.',
  },
];

export function DataDeletionScreen({ navigation }) {
  const { timeZone } = useSession();
  const { data: request, isLoading, error, refresh } = useDeletionRequestQuery();
  const requestDeletion = useRequestDeletionMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isLoaded = request !== undefined;
  const isOpen = request?.status === 'open';
  const closeSheet = () => setIsConfirming(false);

  return (
    <Screen>
      <ScreenHeader
        title="Data deletion"
        subtitle="Your own personal data"
        onBack={navigation.goBack}
      />
      <ScreenBody onRefresh={refresh}>
        {isLoading && <DetailSkeleton cardCount={2} />}
        {!isLoaded && error && (
          <LoadErrorCard error={error} subject="your request" onRetry={refresh} />
        )}
        {isOpen && (
          <Notice
            tone="warning"
            icon="clock"
            title="Request sent"
            message={`${formatDateTime(request.requestedAt, timeZone)}. The bank has not completed it yet.`}
          />
        )}
        {isLoaded && <DeletionConsequences />}
      </ScreenBody>
      {isLoaded && !isOpen && (
        <ActionBar>
          <Button
            title="Request data deletion"
            variant="danger"
            onPress={() => setIsConfirming(true)}
          />
        </ActionBar>
      )}
      <ConfirmSheet
        isVisible={isConfirming && !isOpen}
        title="Ask the bank to delete your data?"
        message="Once the bank completes the request, it cannot be undone."
        confirmLabel="Send request"
        confirmVariant="danger"
        onConfirm={() => requestDeletion().then(closeSheet, showErrorToast)}
        onClose={closeSheet}
      />
    </Screen>
  );
}

function DeletionConsequences() {
  return (
    <>
      <Card title="What happens">
        {CONSEQUENCES.map(({ icon, tone, title, subtitle }) => (
          <RowContent
            key={title}
            leading={<IconTile icon={icon} tone={tone} />}
            title={title}
            subtitle={subtitle}
          />
        ))}
      </Card>
      <Notice message="If a customer asks for their data to be deleted, give their mobile number to your bank's IT desk." />
    </>
  );
}
