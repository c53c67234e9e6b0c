import { StyleSheet, View } from 'react-native';

import { COLORS, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// So few tiles would look scattered, so each becomes a wide button with its label inside.
const INLINE_ACTION_MAX_COUNT = 2;

/**
 * A row of labelled shortcuts, as a child of `ScreenHeader`.
 *
 * @param {{ actions: ({ icon: string, label: string, onPress: () => void } | false)[] }} props
 *   Falsy entries are skipped.
 */
export function HeaderActions({ actions }) {
  const shownActions = actions.filter(Boolean);
  const isInline = shownActions.length <= INLINE_ACTION_MAX_COUNT;

  return (
    <View role="toolbar" style={isInline ? styles.inlineRow : styles.row}>
      {shownActions.map(({ icon, label, ...pressableProps }) => (
        <Touchable
          key={label}
          aria-label={label}
          style={isInline ? [styles.tile, styles.inlineAction] : styles.action}
          {...pressableProps}
        >
          <View style={!isInline && styles.tile}>
            <Icon name={icon} size={20} color={COLORS.onHeader} />
          </View>
          <AppText
            variant={isInline ? 'value' : 'badge'}
            align="center"
            color={COLORS.onHeader}
            maxFontSizeMultiplier={MAX_FONT_SCALE.singleLine}
            style={!isInline && styles.label}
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
  // A long label reaches into the spare room of its neighbors instead of wrapping.
  label: { maxWidth: 104, marginHorizontal: -SPACING.sm },
  inlineRow: { flexDirection: 'row', gap: SPACING.sm },
  inlineAction: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  tile: {
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: COLORS.headerControl,
  },
});
