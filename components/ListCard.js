import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../constants/theme';
import { Card } from './Card';
import { RowContent } from './RowContent';
import { RadioMark } from './SelectionMark';
import { Touchable } from './Touchable';

const BORDER_WIDTH = 2;

/**
 * One record in a list. The props from `leading` to `trailing` are those of `RowContent`.
 *
 * @param {object} props Other props, such as `aria-label`, are passed to the pressable area.
 * @param {import('react').ReactNode} [props.action] A control beside the pressable area, so that
 *   buttons are not nested.
 * @param {boolean} [props.isSelected] When defined, the card is a radio button.
 * @param {import('react').ReactNode} [props.children] Further lines below the row.
 */
export function ListCard({
  leading,
  title,
  titleNote,
  subtitle,
  trailing,
  action,
  isSelected,
  onPress,
  children,
  ...pressableProps
}) {
  const isRadio = isSelected !== undefined;
  const Container = onPress ? Touchable : View;

  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <Container
        style={styles.content}
        {...(onPress && { onPress })}
        {...(isRadio && { role: 'radio', 'aria-checked': isSelected })}
        {...pressableProps}
      >
        <RowContent
          leading={leading}
          title={title}
          titleNote={titleNote}
          subtitle={subtitle}
          trailing={isRadio ? <RadioMark isChecked={isSelected} /> : trailing}
        />
        {children}
      </Container>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.card,
  },
  selected: { borderColor: COLORS.link },
  content: { flex: 1, gap: 10, padding: SPACING.md, borderRadius: RADII.card - BORDER_WIDTH },
  action: { paddingRight: SPACING.md },
});
