import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

/**
 * The layout of every row: leading element, title over subtitle, trailing element.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.subtitle] A string, or elements that wrap in a line.
 */
export function RowContent({ leading, title, titleColor, subtitle, trailing }) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? <RowSubtitle>{subtitle}</RowSubtitle> : null}
      </View>
      {trailing}
    </View>
  );
}

function RowSubtitle({ children }) {
  if (typeof children !== 'string') return <View style={styles.subtitle}>{children}</View>;
  return (
    <AppText variant="caption" numberOfLines={3}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
