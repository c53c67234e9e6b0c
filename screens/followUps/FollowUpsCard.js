import { useState } from 'react';

import {
  AppText,
  Button,
  Card,
  createRetryAction,
  Divider,
  Notice,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import { isConnectionError } from '../../constants/messages';
import { COLORS } from '../../constants/theme';
import { useFollowUpListQuery } from '../../queries/followUps';
import { DoneFollowUpRow, OpenFollowUpRow } from './FollowUpRow';
import { FollowUpSheet } from './FollowUpSheet';
import { OutcomeSheet } from './OutcomeSheet';

/**
 * The open follow-ups of a lead, a draft or an account by due time, then the finished ones.
 * @param {() => void} props.onAdd Opens the screen's `FollowUpSheet`.
 */
export function FollowUpsCard({ record, isOwn, onAdd }) {
  const { listProps } = useFollowUpListQuery(record);
  const [rescheduledFollowUp, setRescheduledFollowUp] = useState(null);
  const [completedFollowUp, setCompletedFollowUp] = useState(null);

  const openFollowUps = listProps.items.filter(({ done }) => !done);
  const doneFollowUps = listProps.items
    .filter(({ done }) => done)
    .sort((left, right) => new Date(right.doneAt) - new Date(left.doneAt));

  return (
    <Card title="Follow-ups" action={isOwn && { title: 'Add', onPress: onAdd }}>
      {openFollowUps.map((followUp) => (
        <OpenFollowUpRow
          key={followUp.id}
          followUp={followUp}
          isEditable={isOwn}
          onReschedule={() => setRescheduledFollowUp(followUp)}
          onComplete={() => setCompletedFollowUp(followUp)}
        />
      ))}
      {openFollowUps.length > 0 && doneFollowUps.length > 0 && <Divider />}
      {doneFollowUps.map((followUp) => (
        <DoneFollowUpRow key={followUp.id} followUp={followUp} />
      ))}
      <ListStatus {...listProps} isOwn={isOwn} />
      {rescheduledFollowUp && (
        <FollowUpSheet
          followUp={rescheduledFollowUp}
          onClose={() => setRescheduledFollowUp(null)}
        />
      )}
      {completedFollowUp && (
        <OutcomeSheet followUp={completedFollowUp} onClose={() => setCompletedFollowUp(null)} />
      )}
    </Card>
  );
}

function ListStatus({ items, isLoading, error, onRefresh, hasNextPage, onLoadMore, isOwn }) {
  if (error) {
    const message = isConnectionError(error)
      ? 'Follow-ups will load when you are back online.'
      : "Couldn't load the follow-ups.";
    return <Notice tone="neutral" message={message} action={createRetryAction(onRefresh)} />;
  }
  if (hasNextPage) return <Button title="Show more" variant="text" onPress={onLoadMore} />;
  if (items.length > 0) return null;
  if (isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock width="70%" height={22} />
      </Skeleton>
    );
  }
  return (
    <AppText color={COLORS.textSecondary}>
      {isOwn ? 'None yet. Plan your next call or visit.' : 'None yet.'}
    </AppText>
  );
}
