import { useEffect, useEffectEvent, useState } from 'react';

import { useScope } from '../../context/ScopeContext';

const NO_FILTERS = {
  search: '',
  accountType: null,
  productId: null,
  status: null,
  submittedIn: null,
  activatedIn: null,
};

function hasPeriod(params) {
  return Boolean(params?.submittedIn || params?.activatedIn);
}

function createView(params) {
  const { submittedIn = null, activatedIn = null } = params ?? {};
  return { tab: 'opened', filters: { ...NO_FILTERS, submittedIn, activatedIn } };
}

/**
 * The selected tab and the filters. Each arrival of `params` with a period selects Opened and
 * clears every other filter, so that the list holds exactly what a dashboard tile counted.
 */
export function useAccountFilters(params) {
  const { clearAgentFilter } = useScope();
  const [view, setView] = useState(() => createView(params));
  const [appliedParams, setAppliedParams] = useState(params);

  if (params !== appliedParams) {
    setAppliedParams(params);
    if (hasPeriod(params)) setView(createView(params));
  }

  const handlePeriodArrival = useEffectEvent(clearAgentFilter);
  useEffect(() => {
    if (hasPeriod(params)) handlePeriodArrival();
  }, [params]);

  function changeFilters(changes) {
    setView((current) => ({ ...current, filters: { ...current.filters, ...changes } }));
  }

  return {
    ...view,
    changeFilters,
    selectTab: (tab) => setView((current) => ({ ...current, tab })),
    clearFilters() {
      changeFilters(NO_FILTERS);
      clearAgentFilter();
    },
  };
}
