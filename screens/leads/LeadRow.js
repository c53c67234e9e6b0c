import { getDueSection } from '@swagat/rules';
import { memo } from 'react';

import { AppText, Avatar, Badge, BadgeRow, ListCard, PriorityDot } from '../../components';
import { DUE_SECTION_LABELS, LEAD_STATUS_LABELS } from '../../constants/labels';
import { useBankCalendar } from '../../context/BankCalendarContext';
import { formatDueTime, joinDetails, maskMobile } from '../../formatting';
import { OwnerLabel } from '../common/OwnerLabel';
import { SyncBadge } from '../common/SyncBadge';

export const LeadRow = memo(function LeadRow({ lead, isOwnerShown, onOpen }) {
  const { label, tone } = LEAD_STATUS_LABELS[lead.status];
  const hasBadges = Boolean(lead.nextFollowUpAt || lead.syncState);
  const statusBadge = <Badge label={label} tone={tone} />;

  return (
    <ListCard
      testID="lead-row"
      leading={<Avatar name={lead.fullName} />}
      title={lead.fullName}
      subtitle={
        <>
          <AppText variant="caption">{maskMobile(lead.mobile)}</AppText>
          <PriorityDot priority={lead.priority} />
        </>
      }
      trailing={isOwnerShown ? <OwnerLabel record={lead}>{statusBadge}</OwnerLabel> : statusBadge}
      onPress={() => onOpen(lead.id)}
    >
      {hasBadges && (
        <BadgeRow>
          {lead.nextFollowUpAt && <NextFollowUpBadge dueAt={lead.nextFollowUpAt} />}
          <SyncBadge record={lead} />
        </BadgeRow>
      )}
    </ListCard>
  );
});

function NextFollowUpBadge({ dueAt }) {
  const { timeZone, todayRange } = useBankCalendar();
  const section = getDueSection(dueAt, todayRange);
  const { icon, tone } = DUE_SECTION_LABELS[section];
  const subject = section === 'overdue' ? 'Follow-up overdue' : 'Follow-up';

  return (
    <Badge icon={icon} tone={tone} label={joinDetails(subject, formatDueTime(dueAt, timeZone))} />
  );
}
