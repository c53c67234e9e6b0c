import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';

const STROKE_WIDTH = 4;
const CORNER_RADIUS = 10;

const CORNER_STYLES = [
  {
    top: -STROKE_WIDTH,
    left: -STROKE_WIDTH,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: CORNER_RADIUS,
  },
  {
    top: -STROKE_WIDTH,
    right: -STROKE_WIDTH,
    borderTopWidth: STROKE_WIDTH,
    borderRightWidth: STROKE_WIDTH,
    borderTopRightRadius: CORNER_RADIUS,
  },
  {
    bottom: -STROKE_WIDTH,
    left: -STROKE_WIDTH,
    borderBottomWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderBottomLeftRadius: CORNER_RADIUS,
  },
  {
    bottom: -STROKE_WIDTH,
    right: -STROKE_WIDTH,
    borderBottomWidth: STROKE_WIDTH,
    borderRightWidth: STROKE_WIDTH,
    borderBottomRightRadius: CORNER_RADIUS,
  },
];

/** A clear rectangle with marked corners, between two dimmed margins. */
export function FramingGuide({ aspectRatio, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.margin} />
      <View style={[styles.frame, { aspectRatio }]}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
        {children}
      </View>
      <View style={styles.margin} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', zIndex: 1, pointerEvents: 'none' },
  margin: { width: SPACING.xxl, backgroundColor: COLORS.scrim },
  frame: { flex: 1, zIndex: 1, justifyContent: 'center', padding: SPACING.lg },
  corner: { position: 'absolute', width: 34, height: 34, borderColor: COLORS.accent },
});
