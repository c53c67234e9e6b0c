import { StyleSheet } from 'react-native';

import { COLORS, MAX_FONT_SCALE, RADII, SHADOWS, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsShortScreen } from './useIsShortScreen';

/** Bottom padding that lets the last row of a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZES.floatingButton + 2 * SPACING.lg;

/**
 * The add button of a tab. `label` is its accessible name. `isExtended` also shows it, except on a
 * short screen, where it would cover too much of the list.
 */
export function FloatingButton({ label, icon = 'plus', isExtended = false, onPress }) {
  const isShortScreen = useIsShortScreen();
  const isLabelShown = isExtended && !isShortScreen;

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isLabelShown && styles.extended]}
    >
      <Icon name={icon} size={isLabelShown ? 22 : 26} color={COLORS.text} />
      {isLabelShown && (
        <AppText variant="section" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    minWidth: SIZES.floatingButton,
    height: SIZES.floatingButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
    ...SHADOWS.floating,
  },
  extended: { paddingLeft: SPACING.lg, paddingRight: SPACING.xl },
});
