import { useScope } from '../context/ScopeContext';
import { PERSISTED_QUERY } from './queryClient';
import { useServerQuery } from './useServerQuery';

export function useDashboardQuery(period) {
  const { scope } = useScope();
  return useServerQuery({
    ...PERSISTED_QUERY,
    queryKey: ['dashboard', { period, scope }],
    fetchData: (api) => api.getDashboard({ period, scope }),
  });
}
