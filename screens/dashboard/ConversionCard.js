import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText, Card } from '../../components';
import { getPeriodText } from '../../constants/labels';
import { COLORS, SPACING } from '../../constants/theme';
import { formatCount, formatPercent, formatPlural } from '../../formatting';

const RING_SIZE = 72;
const STROKE_WIDTH = 8;
const CENTER = RING_SIZE / 2;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

function describeCounts({ leadsConverted, leadsCreated, period }) {
  if (leadsCreated === 0 && leadsConverted === 0) return `No leads added ${getPeriodText(period)}`;
  return `${formatCount(leadsConverted)} converted · ${formatPlural(leadsCreated, 'lead')} added`;
}

export const ConversionCard = memo(function ConversionCard({ dashboard }) {
  const { conversionRate } = dashboard;
  // Leads added in an earlier period can take the rate past 100%.
  const arcLength = Math.min(conversionRate ?? 0, 1) * CIRCUMFERENCE;
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <Card accessible style={styles.card}>
      <View style={styles.ring}>
        <View aria-hidden style={styles.arc}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...circle} stroke={COLORS.skeleton} />
            {arcLength > 0 && (
              <Circle
                {...circle}
                stroke={COLORS.accent}
                strokeLinecap="round"
                strokeDasharray={[arcLength, CIRCUMFERENCE]}
              />
            )}
          </Svg>
        </View>
        <AppText variant="section" allowFontScaling={false}>
          {formatPercent(conversionRate)}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="section">Conversion rate</AppText>
        <AppText variant="caption">{describeCounts(dashboard)}</AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  texts: { flex: 1 },
});
