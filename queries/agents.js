import { useScope } from '../context/ScopeContext';
import { useServerQuery } from './useServerQuery';

const NO_AGENTS = [];

/** Returns the `{ id, name }` of each agent in the branch, while the Branch scope is chosen. */
export function useBranchAgents() {
  const { scope } = useScope();
  const { data } = useServerQuery({
    // The scope `me` keeps changes to colleagues' records from refetching this.
    queryKey: ['branchAgents', { scope: 'me' }],
    fetchData: (api) => api.listBranchAgents(),
    enabled: scope === 'branch',
  });
  return data?.items ?? NO_AGENTS;
}
