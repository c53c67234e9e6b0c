import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../constants/theme';
import { Icon } from './Icon';
import { SkeletonBlock } from './Skeleton';

/** Two record cards over a disc, with `icon` on a gold badge. */
export function StateIllustration({ icon }) {
  return (
    <View aria-hidden style={styles.canvas}>
      <View style={styles.disc} />
      <RecordShape color={COLORS.cyan} style={styles.upperRecord} />
      <RecordShape color={COLORS.primary} style={styles.lowerRecord} />
      <View style={styles.badge}>
        <Icon name={icon} size={19} color={COLORS.text} />
      </View>
    </View>
  );
}

function RecordShape({ color, style }) {
  return (
    <View style={[styles.record, style]}>
      <SkeletonBlock width={22} height={22} radius={8} style={{ backgroundColor: color }} />
      <SkeletonBlock width={68} height={8} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { alignSelf: 'center', width: 172, height: 124 },
  disc: {
    position: 'absolute',
    left: 24,
    width: 124,
    height: 124,
    borderRadius: RADII.pill,
    backgroundColor: TONES.info.fill,
  },
  record: {
    position: 'absolute',
    width: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.card,
    ...SHADOWS.raised,
  },
  upperRecord: { top: 22, left: 2 },
  lowerRecord: { top: 68, left: 24 },
  badge: {
    position: 'absolute',
    top: 4,
    right: 4,
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
});
