import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../constants/theme';
import { Icon } from './Icon';

// The marks are decorative: the pressable that contains one carries the role and state.
function SelectionMark({ isChecked, borderRadius }) {
  return (
    <View style={[styles.mark, { borderRadius }, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={15} color={COLORS.onPrimary} />}
    </View>
  );
}

export function CheckboxMark({ isChecked = false }) {
  return <SelectionMark isChecked={isChecked} borderRadius={8} />;
}

export function RadioMark({ isChecked = false }) {
  return <SelectionMark isChecked={isChecked} borderRadius={RADII.pill} />;
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.card,
  },
  checked: { borderColor: COLORS.link, backgroundColor: COLORS.link },
});
