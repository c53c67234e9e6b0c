import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '../../components';
import { SPACING } from '../../constants/theme';

const TILE_KEYS = ['first', 'second', 'third'];

export function DashboardSkeleton() {
  return (
    <>
      {/* The tiles lie over the header, so they stay opaque while the cards below them pulse. */}
      <View style={styles.tiles}>
        {TILE_KEYS.map((key) => (
          <Card key={key} style={styles.tile}>
            <SkeletonBlock width={38} height={38} radius={12} />
            <SkeletonBlock width="55%" height={26} />
            <SkeletonBlock width="85%" height={32} />
          </Card>
        ))}
      </View>
      <Skeleton>
        <Card style={styles.conversion}>
          <SkeletonBlock width={72} height={72} radius={36} />
          <SkeletonBlock width="55%" height={32} />
        </Card>
        <Card>
          <SkeletonBlock width="45%" height={18} />
          <SkeletonBlock />
          <SkeletonBlock width="70%" />
        </Card>
      </Skeleton>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 10 },
  tile: { flex: 1, padding: SPACING.md },
  conversion: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
