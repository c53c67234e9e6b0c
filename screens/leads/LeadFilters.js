import { ChipGroup, ChipRow, RemovableChip } from '../../components';
import {
  createOptions,
  LEAD_STATUS_LABELS,
  PERIOD_LABELS,
  PRIORITY_LABELS,
} from '../../constants/labels';
import { useScope } from '../../context/ScopeContext';
import { AgentFilterChip } from '../common/ScopeControls';

const PRIORITY_OPTIONS = [{ value: null, label: 'All' }, ...createOptions(PRIORITY_LABELS)];
const STATUS_OPTIONS = createOptions(LEAD_STATUS_LABELS);

/** @param {(changes: object) => void} props.onChange Called with the one filter that changed. */
export function LeadFilters({ filters: { priority = null, status, convertedIn }, onChange }) {
  const { scope } = useScope();

  return (
    <>
      {(convertedIn || scope === 'branch') && (
        <ChipRow isScrollable>
          {convertedIn && (
            <RemovableChip
              label={`Converted ${PERIOD_LABELS[convertedIn].label.toLowerCase()}`}
              onRemove={() => onChange({ convertedIn: null })}
            />
          )}
          <AgentFilterChip />
        </ChipRow>
      )}
      <ChipGroup
        label="Priority"
        options={PRIORITY_OPTIONS}
        value={priority}
        onChange={(value) => onChange({ priority: value })}
        isClearable
        isScrollable
      />
      {!convertedIn && (
        <ChipGroup
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={(value) => onChange({ status: value })}
          isClearable
          isScrollable
        />
      )}
    </>
  );
}
