import { StyleSheet, View } from 'react-native';

import { COLORS, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '../constants/theme';
import { formatCount } from '../formatting/numbers';
import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { Touchable } from './Touchable';

/**
 * Tabs for use on the header. They fill its width as a child, and hug their labels in `right`.
 *
 * @param {object} props
 * @param {string} props.label The accessible name of the group.
 * @param {{ value: unknown, label: string, count?: number }[]} props.options
 */
export function SegmentedControl({ label, options, value, onChange }) {
  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const hasCount = typeof option.count === 'number';
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectOption(option)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                hasCount && styles.countSegment,
                isSelected && styles.selected,
              ]}
            >
              <AppText
                variant="label"
                align="center"
                color={isSelected ? COLORS.primary : COLORS.onHeader}
                maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
              >
                {hasCount ? `${option.label} · ${formatCount(option.count)}` : option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: COLORS.headerInset,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.xs,
  },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 10, borderRadius: 11 },
  // Leaves room for five digits on a narrow phone.
  countSegment: { paddingHorizontal: SPACING.xs },
  selected: { backgroundColor: COLORS.card },
});
