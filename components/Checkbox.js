import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { CheckboxMark } from './SelectionMark';
import { Touchable } from './Touchable';

/** `label` is the accessible name, and is shown unless `children` replace it. */
export function Checkbox({ label, isChecked, onChange, style, children }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
    >
      <CheckboxMark isChecked={isChecked} />
      <View style={styles.content}>{children ?? <AppText>{label}</AppText>}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  content: { flex: 1 },
});
