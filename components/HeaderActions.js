import { StyleSheet, View } from 'react-native';

import { COLORS, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A row of labelled shortcuts, as a child of `ScreenHeader`.
 *
 * @param {{ actions: ({ icon: string, label: string, onPress: () => void } | false)[] }} props
 *   Falsy entries are skipped.
 */
export function HeaderActions({ actions }) {
  return (
    <View style={styles.row}>
      {actions.filter(Boolean).map(({ icon, label, ...pressableProps }) => (
        <Touchable key={label} aria-label={label} style={styles.action} {...pressableProps}>
          <View style={styles.tile}>
            <Icon name={icon} size={20} color={COLORS.onHeader} />
          </View>
          <AppText
            variant="badge"
            align="center"
            color={COLORS.onHeader}
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  action: { flex: 1, alignItems: 'center', gap: 6 },
  tile: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: COLORS.headerControl,
  },
});
