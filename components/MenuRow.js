import { StyleSheet } from 'react-native';

import { COLORS, SIZES } from '../constants/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

/** An action in a card or sheet. `trailing` defaults to a chevron; pass `null` for nothing. */
export function MenuRow({
  icon,
  tone = 'info',
  title,
  subtitle,
  isDestructive = false,
  trailing = <Icon name="chevron-right" size={20} />,
  ...pressableProps
}) {
  return (
    <Touchable style={styles.row} {...pressableProps}>
      <RowContent
        leading={icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />}
        title={title}
        titleColor={isDestructive ? COLORS.danger : undefined}
        subtitle={subtitle}
        trailing={trailing}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
