import { StyleSheet, View } from 'react-native';

import { ChipGroup, ChipRow, RemovableChip } from '../../components';
import {
  createOptions,
  LEAD_STATUS_LABELS,
  PERIOD_LABELS,
  PRIORITY_LABELS,
} from '../../constants/labels';
import { SPACING } from '../../constants/theme';
import { AgentFilterChip } from '../common/ScopeControls';

const ALL_OPTION = { value: null, label: 'All' };
const PRIORITY_OPTIONS = [ALL_OPTION, ...createOptions(PRIORITY_LABELS)];
const STATUS_OPTIONS = [ALL_OPTION, ...createOptions(LEAD_STATUS_LABELS)];

/** @param {(changes: object) => void} props.onChange Called with the one filter that changed. */
export function LeadFilters({
  filters: { priority = null, status = null, convertedIn },
  onChange,
}) {
  return (
    <>
      <ChipRow isScrollable>
        <AgentFilterChip />
        <View style={styles.nestedGroup}>
          <ChipGroup
            label="Priority"
            options={PRIORITY_OPTIONS}
            value={priority}
            onChange={(value) => onChange({ priority: value })}
            isClearable
          />
        </View>
      </ChipRow>
      {convertedIn ? (
        <ChipRow>
          <RemovableChip
            label={`Converted ${PERIOD_LABELS[convertedIn].label.toLowerCase()}`}
            onRemove={() => onChange({ convertedIn: null })}
          />
        </ChipRow>
      ) : (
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

const styles = StyleSheet.create({
  // Cancels the group's negative margin, which the enclosing row already applies.
  nestedGroup: { paddingVertical: SPACING.xs },
});
