import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAsyncAction } from './useAsyncAction';

const CONTENT_COLORS = {
  primary: COLORS.onPrimary,
  accent: COLORS.text,
  outline: COLORS.primary,
  danger: COLORS.onPrimary,
  text: COLORS.link,
};

/**
 * @param {object} props Other props, such as `aria-label`, are passed to the pressable.
 * @param {() => unknown} props.onPress While a returned promise is pending, the button shows
 *   progress and ignores presses. The caller handles rejections.
 * @param {'primary' | 'accent' | 'outline' | 'danger' | 'text'} [props.variant]
 * @param {'large' | 'small'} [props.size] The `text` variant defaults to `small`.
 * @param {string} [props.color] Overrides the color of the title and icons.
 * @param {boolean} [props.isLoading] Shows progress for work that `onPress` did not start.
 */
export function Button({
  title,
  onPress,
  variant = 'primary',
  size = variant === 'text' ? 'small' : 'large',
  color = CONTENT_COLORS[variant],
  icon,
  trailingIcon,
  isLoading = false,
  style,
  ...pressableProps
}) {
  const { isPending, runAction } = useAsyncAction(isLoading ? undefined : onPress);
  const isBusy = isLoading || isPending;
  const isSmall = size === 'small';
  const iconSize = isSmall ? 15 : 18;

  return (
    <Touchable
      aria-label={title}
      aria-busy={isBusy}
      onPress={runAction}
      style={[styles.target, style]}
      {...pressableProps}
    >
      <View style={[styles.pill, styles[size], styles[variant]]}>
        <View style={[styles.content, isBusy && styles.hidden]}>
          {icon && <Icon name={icon} size={iconSize} color={color} />}
          <AppText
            variant={isSmall ? 'value' : 'section'}
            color={color}
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            style={styles.title}
          >
            {title}
          </AppText>
          {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
        </View>
        {isBusy && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  pill: { justifyContent: 'center', paddingVertical: SPACING.xs, borderRadius: RADII.pill },
  large: { minWidth: 88, minHeight: SIZES.button, paddingHorizontal: SPACING.lg },
  small: { minHeight: SIZES.chip, paddingHorizontal: 14 },
  primary: { backgroundColor: COLORS.primary },
  accent: { backgroundColor: COLORS.accent },
  outline: { backgroundColor: COLORS.card, borderWidth: 1, borderColor: COLORS.outline },
  danger: { backgroundColor: COLORS.danger },
  text: { paddingHorizontal: SPACING.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
