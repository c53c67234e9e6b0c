import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../components';
import { COLORS, GRADIENTS, RADII, SPACING } from '../../constants/theme';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 0 };

export function KitNumberCard({ kitNumber, isIssued = true }) {
  return (
    <LinearGradient
      accessible
      colors={GRADIENTS.accent}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={styles.card}
    >
      <Icon name="package" size={24} color={COLORS.text} />
      <View style={styles.texts}>
        <AppText variant="captionStrong">Instakit</AppText>
        <AppText variant="heading">{kitNumber}</AppText>
      </View>
      {isIssued && <Icon name="check-circle" size={22} color={COLORS.text} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.notice,
  },
  texts: { flex: 1 },
});
