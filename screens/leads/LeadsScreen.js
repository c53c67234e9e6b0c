import { useCallback } from 'react';

import {
  FloatingButton,
  HeaderBadge,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components';
import { useScope } from '../../context/ScopeContext';
import { useSession } from '../../context/SessionContext';
import { formatPlural } from '../../formatting';
import { ROUTES } from '../../navigation/routes';
import { useLeadListQuery } from '../../queries/leads';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { ScopeToggle } from '../common/ScopeControls';
import { LeadFilters } from './LeadFilters';
import { LeadRow } from './LeadRow';

/** The filters are the route's parameters, so a dashboard tile's `convertedIn` replaces them all. */
export function LeadsScreen({ navigation, route }) {
  const { search, priority, status, convertedIn } = route.params ?? {};
  const filters = { search, priority, status, convertedIn };
  const { scope, agentId, clearAgentFilter } = useScope();
  const { listProps, totalCount } = useLeadListQuery(filters);

  const hasFilters = Boolean(agentId) || Object.values(filters).some(Boolean);
  const canFilter = hasFilters || listProps.isLoading || listProps.items.length > 0;
  const openLeadForm = () => navigation.navigate(ROUTES.leadForm);

  function clearFilters() {
    navigation.replaceParams({});
    clearAgentFilter();
  }

  const openLead = useCallback(
    (leadId) => navigation.navigate(ROUTES.leadDetail, { leadId }),
    [navigation],
  );
  const renderLead = useCallback(
    ({ item }) => <LeadRow lead={item} isOwnerShown={scope === 'branch'} onOpen={openLead} />,
    [openLead, scope],
  );

  return (
    <Screen>
      <LeadsHeader totalCount={totalCount}>
        <SearchField value={search} onSearch={(text) => navigation.setParams({ search: text })} />
      </LeadsHeader>
      <PagedList
        {...listProps}
        testID="lead-list"
        subject={scope === 'branch' ? "the branch's leads" : 'your leads'}
        renderItem={renderLead}
        header={
          <>
            <ConnectionBanner />
            {canFilter && (
              <LeadFilters
                priority={priority}
                status={status}
                convertedIn={convertedIn}
                onChange={navigation.setParams}
              />
            )}
          </>
        }
        hasFilters={hasFilters}
        onClearFilters={clearFilters}
        emptyState={{
          icon: 'user-plus',
          title: 'No leads yet',
          message: 'Add anyone who may open an account. A name and a mobile will do.',
          action: { title: 'Add a lead', variant: 'outline', onPress: openLeadForm },
        }}
        hasFloatingButton
      />
      <FloatingButton label="Add lead" onPress={openLeadForm} />
    </Screen>
  );
}

function LeadsHeader({ totalCount, children }) {
  const { agent, branch } = useSession();
  const { isSupervisor, scope } = useScope();
  const countText = totalCount === undefined ? null : formatPlural(totalCount, 'lead');

  // The title row has no room for both the count and the toggle.
  const headerProps = isSupervisor
    ? {
        subtitle: countText ?? (scope === 'branch' ? branch.name : agent.name),
        right: <ScopeToggle />,
      }
    : { right: countText && <HeaderBadge label={countText} /> };

  return (
    <ScreenHeader title="Leads" {...headerProps}>
      {children}
    </ScreenHeader>
  );
}
