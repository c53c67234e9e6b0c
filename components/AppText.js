import { StyleSheet, Text } from 'react-native';

import { COLORS, MAX_FONT_SCALE, TYPOGRAPHY } from '../constants/theme';

/**
 * @param {object} props Other props are passed to `Text`.
 * @param {keyof TYPOGRAPHY} [props.variant]
 * @param {string} [props.color] Defaults to secondary text for `caption`, else to primary text.
 */
export function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const defaultColor = variant === 'caption' ? COLORS.textSecondary : COLORS.text;

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE.content}
      style={[styles[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY });
