import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { Chip } from './Chip';
import { playSelectionHaptic } from './haptics';

/** Lays out chips in wrapping lines, or in one line that scrolls across the page margins. */
export function ChipRow({ isScrollable = false, children, ...viewProps }) {
  if (!isScrollable) {
    return (
      <View style={[styles.chips, styles.wrapping]} {...viewProps}>
        {children}
      </View>
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View style={[styles.chips, styles.scrolling]} {...viewProps}>
        {children}
      </View>
    </ScrollView>
  );
}

/**
 * @param {object} props
 * @param {string} props.label The accessible name of the group.
 * @param {{ value: unknown, label: string, dotColor?: string }[]} props.options
 * @param {unknown} props.value One option's value, or an array of them when `isMultiple`.
 * @param {boolean} [props.isClearable] A press on the selected chip changes the value to null.
 */
export function ChipGroup({
  label,
  options,
  value,
  onChange,
  isMultiple = false,
  isClearable = false,
  isScrollable = false,
}) {
  const selectedValues = isMultiple ? (value ?? []) : [value];

  function selectOption(option, isSelected) {
    playSelectionHaptic();
    if (isMultiple) {
      const otherValues = selectedValues.filter((selected) => selected !== option.value);
      onChange(isSelected ? otherValues : [...otherValues, option.value]);
    } else {
      onChange(isSelected && isClearable ? null : option.value);
    }
  }

  return (
    <ChipRow
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      isScrollable={isScrollable}
    >
      {options.map((option) => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            label={option.label}
            dotColor={option.dotColor}
            icon={isMultiple && isSelected ? 'check' : undefined}
            isSelected={isSelected}
            onPress={() => selectOption(option, isSelected)}
          />
        );
      })}
    </ChipRow>
  );
}

// Negative vertical margins offset the part of each chip's target that lies outside its pill.
const styles = StyleSheet.create({
  chips: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  wrapping: { flexWrap: 'wrap', marginVertical: -SPACING.xs },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.xs,
  },
  scrolling: { paddingHorizontal: SPACING.lg },
});
