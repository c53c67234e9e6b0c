import { useCallback } from 'react';

import { FloatingButton, PagedList, Screen, SegmentedControl } from '../../components';
import { useScope } from '../../context/ScopeContext';
import { useSession } from '../../context/SessionContext';
import { ROUTES } from '../../navigation/routes';
import { useAccountListQuery } from '../../queries/accounts';
import { useDraftListQuery } from '../../queries/drafts';
import { useProductNames } from '../../queries/products';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { AccountFilterChips } from './AccountFilterChips';
import { AccountRow } from './AccountRow';
import { AccountsHeader } from './AccountsHeader';
import { DraftRow } from './DraftRow';
import { useAccountFilters } from './useAccountFilters';

const TABS = {
  opened: {
    noun: 'accounts',
    emptyState: {
      icon: 'credit-card',
      title: 'No accounts yet',
      message: 'Convert a lead, or open an account for a customer who is ready now.',
    },
  },
  drafts: {
    noun: 'drafts',
    emptyState: {
      icon: 'edit-3',
      title: 'No drafts',
      message: 'An application that you leave halfway waits here, ready to continue.',
    },
  },
};

export function AccountsScreen({ navigation, route }) {
  const { scope, agentId } = useScope();
  const { tab, filters, selectTab, changeFilters, clearFilters } = useAccountFilters(route.params);
  const { search, accountType, productId } = filters;
  const draftFilters = { search, accountType, productId };
  const accountList = useAccountListQuery(filters);
  const draftList = useDraftListQuery(draftFilters);
  const renderRow = useRowRenderer(navigation);

  const { listProps } = tab === 'opened' ? accountList : draftList;
  const shownFilters = tab === 'opened' ? filters : draftFilters;
  const hasFilters = Boolean(agentId) || Object.values(shownFilters).some(Boolean);
  const hasRows = listProps.isLoading || listProps.items.length > 0;
  const { noun, emptyState } = TABS[tab];
  const openWizard = () => navigation.navigate(ROUTES.wizard, {});

  return (
    <Screen>
      <AccountsHeader search={search} onSearch={(text) => changeFilters({ search: text })}>
        <SegmentedControl
          label="Accounts or drafts"
          options={[
            { value: 'opened', label: 'Opened', count: accountList.totalCount },
            { value: 'drafts', label: 'Drafts', count: draftList.totalCount },
          ]}
          value={tab}
          onChange={selectTab}
        />
      </AccountsHeader>
      {/* A new key resets the scroll position, which brings a period's chip into view. */}
      <PagedList
        key={`${tab}-${filters.submittedIn}-${filters.activatedIn}`}
        {...listProps}
        renderItem={renderRow}
        subject={scope === 'branch' ? `the branch's ${noun}` : `your ${noun}`}
        emptyState={{ ...emptyState, action: { title: 'Open account', onPress: openWizard } }}
        hasFilters={hasFilters}
        onClearFilters={clearFilters}
        hasFloatingButton
        header={
          <>
            <ConnectionBanner />
            {(hasRows || hasFilters) && (
              <AccountFilterChips filters={shownFilters} onChange={changeFilters} />
            )}
          </>
        }
      />
      {/* It would cover the action of a state card. */}
      {hasRows && <FloatingButton label="Open account" isExtended onPress={openWizard} />}
    </Screen>
  );
}

/** Returns a stable `renderItem` for both accounts and drafts. */
function useRowRenderer(navigation) {
  const { agent, timeZone } = useSession();
  const isOwnerShown = useScope().scope === 'branch';
  const getProductName = useProductNames();

  const openDetail = useCallback(
    (params) => navigation.navigate(ROUTES.accountDetail, params),
    [navigation],
  );
  const continueDraft = useCallback(
    (draftId) => navigation.navigate(ROUTES.wizard, { draftId }),
    [navigation],
  );

  return useCallback(
    ({ item }) => {
      const rowProps = { isOwnerShown, getProductName, onOpen: openDetail };
      if (item.status !== 'draft') return <AccountRow account={item} {...rowProps} />;
      const onContinue = item.agentId === agent.id ? continueDraft : undefined;
      return <DraftRow draft={item} timeZone={timeZone} onContinue={onContinue} {...rowProps} />;
    },
    [agent.id, continueDraft, getProductName, isOwnerShown, openDetail, timeZone],
  );
}
