import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, ChipRow, RemovableChip } from '../../components';
import {
  createOptions,
  getPeriodText,
  LEAD_STATUS_LABELS,
  PRIORITY_LABELS,
} from '../../constants/labels';
import { SPACING } from '../../constants/theme';
import { AgentFilterChip } from '../common/ScopeControls';

const NO_FILTERS = { priority: null, status: null, convertedIn: null };
const PRIORITY_OPTIONS = createOptions(PRIORITY_LABELS);
const STATUS_OPTIONS = createOptions(LEAD_STATUS_LABELS);

/** @param {(changes: object) => void} props.onChange Called with the filters that changed. */
export const LeadFilters = memo(function LeadFilters({
  priority = null,
  status = null,
  convertedIn,
  onChange,
}) {
  const isUnfiltered = !priority && !status && !convertedIn;

  return (
    <>
      <ChipRow isScrollable>
        <AgentFilterChip />
        <Chip
          role="radio"
          aria-checked={isUnfiltered}
          label="All"
          isSelected={isUnfiltered}
          onPress={() => onChange(NO_FILTERS)}
        />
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
            label={`Converted ${getPeriodText(convertedIn)}`}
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
});

const styles = StyleSheet.create({
  // Cancels the group's negative margin, which the enclosing row already applies.
  nestedGroup: { paddingVertical: SPACING.xs },
});
