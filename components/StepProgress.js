import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../constants/theme';

const SEGMENT_COLORS = {
  header: { filled: COLORS.accent, empty: COLORS.headerTrack },
  card: { filled: COLORS.link, empty: COLORS.divider },
};

/**
 * @param {object} props
 * @param {number} props.step One-based; segments up to and including it are filled.
 * @param {'header' | 'card'} [props.variant] The surface that the bar is drawn on.
 */
export function StepProgress({ step, stepCount, variant = 'header' }) {
  const { filled, empty } = SEGMENT_COLORS[variant];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${step} of ${stepCount}`}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index < step ? filled : empty }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill },
});
