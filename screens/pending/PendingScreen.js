import { getDueSection } from '@swagat/rules';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  ChipRow,
  PagedList,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components';
import { DUE_SECTION_LABELS } from '../../constants/labels';
import { COLORS, SPACING } from '../../constants/theme';
import { useBankCalendar } from '../../context/BankCalendarContext';
import { useScope } from '../../context/ScopeContext';
import { useSession } from '../../context/SessionContext';
import { formatCount } from '../../formatting';
import { ROUTES } from '../../navigation/routes';
import { getPendingDueAt, usePendingListQuery } from '../../queries/pendingItems';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { AgentFilterChip, ScopeToggle } from '../common/ScopeControls';
import { OutcomeSheet } from '../followUps/OutcomeSheet';
import { PendingRow } from './PendingRow';

const EMPTY_STATES = {
  all: {
    title: 'All caught up',
    message: 'Follow-ups, and accounts that wait for KYC or a kit, will show here.',
  },
  account: {
    title: 'No accounts waiting',
    message: 'Accounts show here from Submit until their kit is issued.',
  },
  follow_up: {
    title: 'No follow-ups planned',
    message: 'Open a lead or an account to plan the next call or visit.',
  },
};

/** Puts `{ id, section }` before the first item of each section. `items` are sorted by due time. */
function insertSectionHeadings(items, todayRange) {
  const sections = items.map((item) => getDueSection(getPendingDueAt(item), todayRange));
  return items.flatMap((item, index) => {
    const section = sections[index];
    return section === sections[index - 1] ? [item] : [{ id: section, section }, item];
  });
}

function describeDueCount(counts) {
  if (!counts) return 'Accounts and follow-ups';
  return counts.due > 0 ? `${formatCount(counts.due)} due today or earlier` : 'Nothing due today';
}

export function PendingScreen({ navigation }) {
  const { agent } = useSession();
  const { isSupervisor, scope, agentId, clearAgentFilter } = useScope();
  const { todayRange } = useBankCalendar();
  const [kind, setKind] = useState(null);
  const [completedFollowUp, setCompletedFollowUp] = useState(null);
  const { listProps, counts } = usePendingListQuery(kind);

  const entries = useMemo(
    () => insertSectionHeadings(listProps.items, todayRange),
    [listProps.items, todayRange],
  );
  const renderEntry = useCallback(
    ({ item }) =>
      item.section ? (
        <SectionHeading section={item.section} />
      ) : (
        <PendingRow
          item={item}
          isOwn={item.agentId === agent.id}
          isOwnerShown={scope === 'branch'}
          onNavigate={navigation.navigate}
          onComplete={setCompletedFollowUp}
        />
      ),
    [agent.id, navigation, scope],
  );

  return (
    <Screen>
      <ScreenHeader
        // The full title does not fit beside the toggle.
        title={isSupervisor ? 'Pending' : 'Pending & follow-ups'}
        subtitle={describeDueCount(counts)}
        right={isSupervisor && <ScopeToggle />}
      >
        <SegmentedControl
          label="Show"
          options={[
            { value: null, label: 'All' },
            { value: 'account', label: 'Accounts', count: counts?.accounts },
            { value: 'follow_up', label: 'Follow-ups', count: counts?.followUps },
          ]}
          value={kind}
          onChange={setKind}
        />
      </ScreenHeader>
      <PagedList
        {...listProps}
        testID="pending-list"
        items={entries}
        subject="pending work"
        renderItem={renderEntry}
        header={
          <>
            <ConnectionBanner />
            {scope === 'branch' && (
              <ChipRow>
                <AgentFilterChip />
              </ChipRow>
            )}
          </>
        }
        hasFilters={Boolean(agentId)}
        onClearFilters={clearAgentFilter}
        emptyState={{
          ...EMPTY_STATES[kind ?? 'all'],
          icon: 'check',
          action: {
            title: 'Go to leads',
            variant: 'outline',
            onPress: () => navigation.navigate(ROUTES.leads),
          },
        }}
      />
      {completedFollowUp && (
        <OutcomeSheet followUp={completedFollowUp} onClose={() => setCompletedFollowUp(null)} />
      )}
    </Screen>
  );
}

function SectionHeading({ section }) {
  return (
    <AppText
      role="heading"
      variant="value"
      color={section === 'overdue' ? COLORS.danger : COLORS.textSecondary}
      style={styles.heading}
    >
      {DUE_SECTION_LABELS[section].label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
