import { useState } from 'react';

import {
  ActionBar,
  AppText,
  Button,
  Card,
  DetailBody,
  HeaderActions,
  IconButton,
  Notice,
  OptionSheet,
  PriorityDot,
  Screen,
  ScreenHeader,
} from '../../components';
import { LEAD_SOURCE_LABELS, PRIORITY_LABELS } from '../../constants/labels';
import { COLORS } from '../../constants/theme';
import { joinDetails } from '../../formatting';
import { openLinkedScreen } from '../../navigation/openLinkedScreen';
import { ROUTES } from '../../navigation/routes';
import { useFollowUpPrefetch } from '../../queries/followUps';
import { useLeadQuery } from '../../queries/leads';
import { useRefusedCommand } from '../../queries/unsentChanges';
import { ColleagueNotice } from '../common/ColleagueNotice';
import { OfflineBanner } from '../common/ConnectionBanner';
import { createContactActions } from '../common/contactActions';
import { RecordPlaceholder } from '../common/RecordPlaceholder';
import { FollowUpsCard } from '../followUps/FollowUpsCard';
import { FollowUpSheet } from '../followUps/FollowUpSheet';
import { RefusalNotice } from '../sync/RefusalNotice';
import { ChangeStatusSheet } from './ChangeStatusSheet';
import { ClientDetailsCard } from './ClientDetailsCard';
import { DeleteLeadSheet } from './DeleteLeadSheet';
import { StatusHistoryCard } from './StatusHistoryCard';

const CHANGE_STATUS_OPTION = { value: 'status', label: 'Change status', icon: 'flag' };
const DELETE_OPTION = { value: 'delete', label: 'Delete', icon: 'trash-2', isDestructive: true };

export function LeadDetailScreen({ navigation, route }) {
  const { leadId } = route.params;
  const query = useLeadQuery(leadId);
  useFollowUpPrefetch('lead', leadId, query);
  const refusedCommand = useRefusedCommand(leadId);
  // `{ name, lead }`. An open sheet keeps its lead, so a deletion does not replace the screen under it.
  const [sheet, setSheet] = useState(null);

  const lead = query.data ?? sheet?.lead;
  if (!lead) return <RecordPlaceholder title="Lead" subject="this lead" query={query} />;

  const isOwn = query.isOwn || sheet !== null;
  const isConverted = lead.status === 'converted';
  const openSheet = (name) => setSheet({ name, lead });
  const closeSheet = () => setSheet(null);

  // A repeated `navigate` to the current route adds no screen, so a double tap opens one wizard.
  function openWizard() {
    closeSheet();
    navigation.navigate(ROUTES.wizard, lead.draftId ? { draftId: lead.draftId } : { leadId });
  }

  function openAccount() {
    openLinkedScreen(navigation, ROUTES.accountDetail, { accountId: lead.convertedAccountId });
  }

  function renderSheet() {
    const sheetProps = { lead: sheet.lead, onClose: closeSheet };
    switch (sheet.name) {
      case 'followUp':
        return <FollowUpSheet target={sheet.lead} onClose={closeSheet} />;
      case 'status':
        return <ChangeStatusSheet {...sheetProps} onChanged={closeSheet} />;
      case 'reopen':
        return <ChangeStatusSheet {...sheetProps} isConverting onChanged={openWizard} />;
      case 'delete':
        return <DeleteLeadSheet {...sheetProps} onDeleted={navigation.goBack} />;
      default:
        return (
          <OptionSheet
            title="More actions"
            subtitle={lead.fullName}
            options={isConverted ? [DELETE_OPTION] : [CHANGE_STATUS_OPTION, DELETE_OPTION]}
            onSelect={openSheet}
            onClose={closeSheet}
          />
        );
    }
  }

  return (
    <Screen>
      <DetailBody
        header={
          <LeadHeader lead={lead} isOwn={isOwn} navigation={navigation} onOpenSheet={openSheet} />
        }
        onRefresh={query.refresh}
      >
        <OfflineBanner />
        <RefusalNotice command={refusedCommand} />
        <LeadNotice lead={lead} isOwn={isOwn} />
        <ClientDetailsCard lead={lead} />
        <FollowUpsCard record={lead} isOwn={isOwn} onAdd={() => openSheet('followUp')} />
        {lead.notes ? (
          <Card title="Notes">
            <AppText>{lead.notes}</AppText>
          </Card>
        ) : null}
        <StatusHistoryCard
          events={lead.statusEvents}
          action={
            isOwn && !isConverted && { title: 'Change status', onPress: () => openSheet('status') }
          }
        />
      </DetailBody>
      {isConverted && (
        <ActionBar>
          <Button title="View account" trailingIcon="arrow-right" onPress={openAccount} />
        </ActionBar>
      )}
      {isOwn && !isConverted && (
        <ActionBar>
          <Button
            title="Convert to account"
            variant="accent"
            trailingIcon="arrow-right"
            onPress={lead.status === 'lost' ? () => openSheet('reopen') : openWizard}
          />
        </ActionBar>
      )}
      {sheet && renderSheet()}
    </Screen>
  );
}

function LeadHeader({ lead, isOwn, navigation, onOpenSheet }) {
  const summary = joinDetails(
    `${PRIORITY_LABELS[lead.priority].label} priority`,
    LEAD_SOURCE_LABELS[lead.source].label,
  );
  const writeActions = [
    { icon: 'calendar', label: 'Add follow-up', onPress: () => onOpenSheet('followUp') },
    {
      icon: 'edit-2',
      label: 'Edit',
      onPress: () => navigation.navigate(ROUTES.leadForm, { leadId: lead.id }),
    },
  ];

  return (
    <ScreenHeader
      title={lead.fullName}
      subtitle={
        <PriorityDot priority={lead.priority} label={summary} color={COLORS.onHeaderSecondary} />
      }
      onBack={navigation.goBack}
      right={
        isOwn && (
          <IconButton
            variant="header"
            icon="more-horizontal"
            label="More actions"
            onPress={() => onOpenSheet('menu')}
          />
        )
      }
    >
      <HeaderActions
        actions={[...createContactActions(lead.mobile), ...(isOwn ? writeActions : [])]}
      />
    </ScreenHeader>
  );
}

function LeadNotice({ lead, isOwn }) {
  if (!isOwn) return <ColleagueNotice record={lead} />;
  if (!lead.draftId || lead.status === 'converted') return null;
  return (
    <Notice
      icon="edit-3"
      message="A draft is saved. Convert to account continues where you left off."
    />
  );
}
