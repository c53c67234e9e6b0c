import { useState } from 'react';

import { ActionBar, Button, PagedList, Screen, ScreenHeader } from '../../components';
import { useSession } from '../../context/SessionContext';
import { formatPlural } from '../../formatting';
import { useCommandActions, useUnsentCommands } from '../../queries/unsentChanges';
import { useIsOnline } from '../../queries/useServerQuery';
import { OfflineBanner } from '../common/ConnectionBanner';
import { showErrorToast } from '../common/showErrorToast';
import { DiscardChangeSheet } from './DiscardChangeSheet';
import { UnsentChangeCard } from './UnsentChangeCard';

const EMPTY_STATE = {
  isCollapsible: false,
  icon: 'check',
  title: 'Everything is sent',
  message: 'Work that you save without a connection waits here until it reaches the bank.',
};

export function UnsentChangesScreen({ navigation }) {
  const { timeZone } = useSession();
  const isOnline = useIsOnline();
  const commands = useUnsentCommands();
  const { retry, sendNow } = useCommandActions();
  const [commandToDiscard, setCommandToDiscard] = useState(null);

  const renderCommand = ({ item }) => (
    <UnsentChangeCard
      command={item}
      timeZone={timeZone}
      onRetry={(command) => retry(command).catch(showErrorToast)}
      onDiscard={setCommandToDiscard}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title="Unsent changes"
        subtitle={commands.length > 0 && `${formatPlural(commands.length, 'change')} on this phone`}
        onBack={navigation.goBack}
      />
      <PagedList
        items={commands}
        renderItem={renderCommand}
        header={!isOnline && <OfflineBanner />}
        emptyState={EMPTY_STATE}
      />
      {commands.some(({ state }) => state === 'queued') && (
        <ActionBar>
          <Button
            title="Send now"
            icon="upload-cloud"
            onPress={() => sendNow().catch(showErrorToast)}
          />
        </ActionBar>
      )}
      {commandToDiscard && (
        <DiscardChangeSheet command={commandToDiscard} onClose={() => setCommandToDiscard(null)} />
      )}
    </Screen>
  );
}
