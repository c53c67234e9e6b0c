import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../constants/theme';
import { Card } from './Card';
import { MotionView } from './MotionView';

export function SkeletonBlock({ width = '100%', height = 13, radius = RADII.badge, style }) {
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

/** Pulses its children with one animation, and presents them to screen readers as "Loading". */
export function Skeleton({ style, children }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <MotionView animation="pulse" style={[styles.stack, style]}>
        {children}
      </MotionView>
    </View>
  );
}

export function ListSkeleton({ rowCount = 6 }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={46} height={46} radius={15} />
          <View style={styles.lines}>
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="45%" height={11} />
          </View>
          <SkeletonBlock width={64} height={22} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton({ cardCount = 3 }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.detailCard}>
          <SkeletonBlock width="40%" height={16} />
          <SkeletonBlock />
          <SkeletonBlock width="85%" />
          <SkeletonBlock width="60%" />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: COLORS.skeleton },
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  lines: { flex: 1, gap: 10 },
  detailCard: { gap: SPACING.lg },
});
