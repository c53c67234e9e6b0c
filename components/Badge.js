import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, RADII, SPACING, TONES } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A short status. `tone` is a key of `TONES`. */
export function Badge({ label, tone = 'neutral', icon, numberOfLines = 1, style }) {
  const { text, fill } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText
        variant="badge"
        color={text}
        align="center"
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

/** Lays out badges in wrapping lines. */
export function BadgeRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
