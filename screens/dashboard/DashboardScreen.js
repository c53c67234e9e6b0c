import { useState } from 'react';

import {
  createRetryAction,
  LoadErrorCard,
  Notice,
  Screen,
  ScreenBody,
  ScreenHeader,
  SegmentedControl,
  StateCard,
} from '../../components';
import { createOptions, PERIOD_LABELS } from '../../constants/labels';
import { useBankCalendar } from '../../context/BankCalendarContext';
import { useScope } from '../../context/ScopeContext';
import { useSession } from '../../context/SessionContext';
import { formatDateTime, formatLongDate, getFirstName } from '../../formatting';
import { ROUTES } from '../../navigation/routes';
import { useDashboardQuery } from '../../queries/dashboard';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { ScopeToggle } from '../common/ScopeControls';
import { AgentFiguresCard } from './AgentFiguresCard';
import { BreakdownCharts } from './BreakdownCharts';
import { ConversionCard } from './ConversionCard';
import { DashboardSkeleton } from './DashboardSkeleton';
import { FigureTiles } from './FigureTiles';

const PERIOD_OPTIONS = createOptions(PERIOD_LABELS);
const TILE_OVERLAP = 44;

export function DashboardScreen({ navigation }) {
  const { agent } = useSession();
  const { todayRange, timeZone } = useBankCalendar();
  const { clearAgentFilter } = useScope();
  const [period, setPeriod] = useState('month');
  const { data: dashboard, updatedAt, isLoading, error, refresh } = useDashboardQuery(period);

  function openCountedRecords(routeName, periodFilter) {
    // The figures cover the whole scope, so an agent filter left on a list has to go.
    clearAgentFilter();
    navigation.navigate(routeName, { [periodFilter]: period });
  }

  const header = (
    <ScreenHeader
      overline={formatLongDate(todayRange.start, timeZone)}
      title={`Hi, ${getFirstName(agent.name)}`}
      right={<ScopeToggle />}
      overlap={TILE_OVERLAP}
    >
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
    </ScreenHeader>
  );

  return (
    <Screen>
      <ScreenBody header={header} onRefresh={refresh}>
        {isLoading && <DashboardSkeleton />}
        {!dashboard && error && (
          <LoadErrorCard error={error} subject="your numbers" onRetry={refresh} isCollapsible />
        )}
        {dashboard && (
          <>
            <FigureTiles dashboard={dashboard} onOpen={openCountedRecords} />
            {error ? (
              <Notice
                tone="warning"
                message={`Couldn't refresh. Updated: ${formatDateTime(updatedAt, timeZone)}.`}
                action={createRetryAction(refresh)}
              />
            ) : (
              <ConnectionBanner updatedAt={updatedAt} />
            )}
            {!dashboard.hasRecords && (
              <StateCard
                isCollapsible
                title="Your numbers start here"
                message="Leads and accounts show up as you work."
                action={{
                  title: 'Add your first lead',
                  onPress: () => navigation.navigate(ROUTES.leadForm),
                }}
              />
            )}
            <ConversionCard dashboard={dashboard} />
            {dashboard.hasRecords && <BreakdownCharts dashboard={dashboard} />}
            {dashboard.agents.length > 0 && <AgentFiguresCard agents={dashboard.agents} />}
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}
