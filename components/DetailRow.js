import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../constants/theme';
import { AppText } from './AppText';

/**
 * A label and its value, read together by screen readers.
 *
 * @param {object} props
 * @param {string | number | null} [props.value] `placeholder` is shown when it is null or empty.
 * @param {boolean} [props.isStacked] Puts the value below the label, for addresses and notes.
 */
export function DetailRow({ label, value, placeholder = 'Not given', isStacked = false }) {
  const isEmpty = (value ?? '') === '';

  return (
    <View accessible style={isStacked ? styles.stack : styles.row}>
      <AppText variant="caption">{label}</AppText>
      <AppText
        variant={isEmpty ? 'caption' : 'value'}
        color={isEmpty ? COLORS.textSecondary : COLORS.text}
        style={styles.value}
      >
        {isEmpty ? placeholder : value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // A value too long to fit beside its label moves to the next line whole.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  stack: { gap: 2 },
  value: { maxWidth: '100%' },
});
