import { StyleSheet, View } from 'react-native';

import { PRIORITY_LABELS } from '../constants/labels';
import { PRIORITY_COLORS } from '../constants/theme';
import { AppText } from './AppText';

const DOT_SIZE = 9;

export function Dot({ color, testID }) {
  return <View testID={testID} style={[styles.dot, { backgroundColor: color }]} />;
}

/** The priority's color with its word, so that color is never the only signal. */
export function PriorityDot({ priority, label = PRIORITY_LABELS[priority].label, color }) {
  return (
    <View style={styles.row}>
      <Dot color={PRIORITY_COLORS[priority]} testID={`priority-dot-${priority}`} />
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  label: { flexShrink: 1 },
});
