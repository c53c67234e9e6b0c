import { FilterChip, SegmentedControl } from '../../components';
import { createOptions, SCOPE_LABELS } from '../../constants/labels';
import { useScope } from '../../context/ScopeContext';
import { useBranchAgents } from '../../queries/agents';

const SCOPE_OPTIONS = createOptions(SCOPE_LABELS);

/** The Me / Branch toggle for a header's `right`. Only supervisors see it. */
export function ScopeToggle() {
  const { isSupervisor, scope, setScope } = useScope();
  if (!isSupervisor) return null;
  return (
    <SegmentedControl label="Scope" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
  );
}

/** Narrows the Branch scope to one agent. */
export function AgentFilterChip() {
  const { scope, agentId, setAgentId } = useScope();
  const agents = useBranchAgents();
  if (scope !== 'branch') return null;

  const options = agents.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FilterChip
      label="Agent"
      allLabel="All agents"
      options={options}
      value={agentId}
      onChange={setAgentId}
    />
  );
}
