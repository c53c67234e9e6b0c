import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText, MotionView } from '../../components';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { formatCount } from '../../formatting';

const BAR_HEIGHT = 12;
// Keeps a small count visible beside a large one.
const MIN_BAR_PERCENT = 7;
const DIGIT_WIDTH = 10;

/** @param {{ id: string, label: string, count: number, color: string }[]} props.bars */
export function BarChart({ bars }) {
  const maxCount = Math.max(...bars.map(({ count }) => count));
  const countStyle = { minWidth: Math.max(2, formatCount(maxCount).length) * DIGIT_WIDTH };

  return bars.map(({ id, label, count, color }) => (
    <View
      key={id}
      accessible
      role="img"
      aria-label={`${label}: ${formatCount(count)}`}
      style={styles.row}
    >
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.track}>
        {count > 0 && (
          <Bar percent={Math.max((100 * count) / maxCount, MIN_BAR_PERCENT)} color={color} />
        )}
      </View>
      <AppText variant="value" align="right" style={countStyle}>
        {formatCount(count)}
      </AppText>
    </View>
  ));
}

function Bar({ percent, color }) {
  return (
    <MotionView animation="grow" style={styles.bar}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width={`${percent}%`} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={color} />
      </Svg>
    </MotionView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { width: '33%' },
  track: {
    flex: 1,
    height: BAR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.skeleton,
  },
  bar: { transformOrigin: 'left' },
});
