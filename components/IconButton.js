import { StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { plain: COLORS.textSecondary, header: COLORS.onHeader, tinted: COLORS.link };

/**
 * @param {object} props Other props are passed to the pressable.
 * @param {string} props.label The accessible name.
 * @param {'plain' | 'header' | 'tinted'} [props.variant]
 */
export function IconButton({ icon, label, variant = 'plain', color, style, ...pressableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.base, styles[variant], style]} {...pressableProps}>
      <Icon name={icon} size={20} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  header: { backgroundColor: COLORS.headerControl },
  tinted: { backgroundColor: COLORS.page },
});
