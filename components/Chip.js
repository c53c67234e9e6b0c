import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Dot } from './PriorityDot';
import { Touchable } from './Touchable';

/** A 36-point pill inside a 44-point target. Other props are passed to the pressable. */
export function Chip({
  label,
  isSelected = false,
  dotColor,
  icon,
  trailingIcon,
  ...pressableProps
}) {
  const color = isSelected ? COLORS.onPrimary : COLORS.text;

  return (
    <Touchable aria-label={label} style={styles.target} {...pressableProps}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {dotColor && <Dot color={dotColor} />}
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** An applied filter that a press removes. */
export function RemovableChip({ label, onRemove }) {
  return (
    <Chip
      label={label}
      aria-label={`Remove filter: ${label}`}
      isSelected
      trailingIcon="x"
      onPress={onRemove}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    maxWidth: 296,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  pill: {
    minHeight: SIZES.chip,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.outline,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.card,
  },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
  label: { flexShrink: 1 },
});
