import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';

/**
 * @param {object} props
 * @param {string} [props.hint] Follows the title, such as "(optional)".
 * @param {string} [props.caption] Shown at the end of the row, such as "2 chosen".
 * @param {object} [props.action] `Button` props for a link at the end of the row.
 */
export function SectionHeader({ title, hint, caption, action, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
        {hint ? (
          <AppText variant="captionStrong" color={COLORS.textSecondary}>{` ${hint}`}</AppText>
        ) : null}
      </AppText>
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
      {action ? <Button variant="text" style={styles.action} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  // The 44-point target extends beyond the row, so a link does not make the row taller.
  action: { marginVertical: -10, marginRight: -SPACING.sm },
});
