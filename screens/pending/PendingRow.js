import { getDueSection } from '@swagat/rules';
import { memo } from 'react';

import { BadgeRow, Button, Icon, IconTile, ListCard } from '../../components';
import { ACCOUNT_STATUS_LABELS, DUE_SECTION_LABELS } from '../../constants/labels';
import { useBankCalendar } from '../../context/BankCalendarContext';
import { formatDueTime, formatTime, joinDetails } from '../../formatting';
import { ROUTES } from '../../navigation/routes';
import { getPendingDueAt, getPendingKind } from '../../queries/pendingItems';
import { OwnerLabel } from '../common/OwnerLabel';
import { SyncBadge } from '../common/SyncBadge';
import { getFollowUpTitle } from '../followUps/FollowUpRow';

const READY_FOR_KIT = { label: 'Ready for kit', tone: 'success', icon: 'package' };

/** An account in `pending_verification` has no action: it waits for the result. */
const ACCOUNT_ACTIONS = {
  pending_kyc: { title: 'Run KYC', route: ROUTES.kyc },
  kyc_failed: { title: 'Fix', route: ROUTES.editIdentity },
  kyc_verified: { title: 'Issue kit', route: ROUTES.issueKit },
};

function describeAccount(account, { dueText, onNavigate }) {
  const { label, tone, icon } =
    account.status === 'kyc_verified' ? READY_FOR_KIT : ACCOUNT_STATUS_LABELS[account.status];
  const params = { accountId: account.id };
  const action = ACCOUNT_ACTIONS[account.status];
  return {
    subtitle: joinDetails(label, dueText),
    tone,
    icon,
    customerName: account.customer.fullName,
    action: action && { title: action.title, onPress: () => onNavigate(action.route, params) },
    onOpen: () => onNavigate(ROUTES.accountDetail, params),
  };
}

function describeFollowUp(followUp, { section, dueText, onNavigate, onComplete }) {
  return {
    // The time comes first, so that a long note cannot cut it off.
    subtitle: joinDetails(dueText, getFollowUpTitle(followUp)),
    tone: DUE_SECTION_LABELS[section].tone,
    icon: 'calendar',
    // A follow-up can be on a draft that has no name yet.
    customerName: followUp.customerName || 'Unnamed draft',
    action: { title: 'Done', onPress: () => onComplete(followUp) },
    onOpen: () =>
      followUp.targetType === 'lead'
        ? onNavigate(ROUTES.leadDetail, { leadId: followUp.targetId })
        : onNavigate(ROUTES.accountDetail, { accountId: followUp.targetId }),
  };
}

/** An account or a follow-up, with the action that clears it. */
export const PendingRow = memo(function PendingRow({
  item,
  isOwn,
  isOwnerShown,
  onNavigate,
  onComplete,
}) {
  const { timeZone, todayRange } = useBankCalendar();
  const dueAt = getPendingDueAt(item);
  const section = getDueSection(dueAt, todayRange);
  const dueText =
    section === 'today' ? formatTime(dueAt, timeZone) : formatDueTime(dueAt, timeZone);

  const describeItem = getPendingKind(item) === 'account' ? describeAccount : describeFollowUp;
  const { subtitle, tone, icon, customerName, action, onOpen } = describeItem(item, {
    section,
    dueText,
    onNavigate,
    onComplete,
  });
  const hasAction = isOwn && Boolean(action);

  return (
    <ListCard
      testID="pending-row"
      leading={<IconTile icon={icon} tone={tone} />}
      title={customerName}
      titleNote={isOwnerShown && <OwnerLabel record={item} />}
      subtitle={subtitle}
      trailing={!hasAction && <Icon name="chevron-right" />}
      action={
        hasAction && (
          <Button
            {...action}
            aria-label={`${action.title}: ${customerName}`}
            variant="outline"
            size="small"
          />
        )
      }
      onPress={onOpen}
    >
      {item.syncState && (
        <BadgeRow>
          <SyncBadge record={item} />
        </BadgeRow>
      )}
    </ListCard>
  );
});
