import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

/**
 * The layout of every row: leading element, title over subtitle, trailing element.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.titleNote] At the end of the title's line, if it fits.
 * @param {import('react').ReactNode} [props.subtitle] A string, or elements that wrap in a line.
 */
export function RowContent({ leading, title, titleColor, titleNote, subtitle, trailing }) {
  const titleText = (
    <AppText variant="bodyStrong" color={titleColor} numberOfLines={2} style={styles.title}>
      {title}
    </AppText>
  );

  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        {titleNote ? (
          <View style={styles.titleLine}>
            {titleText}
            {titleNote}
          </View>
        ) : (
          titleText
        )}
        {subtitle ? <RowSubtitle>{subtitle}</RowSubtitle> : null}
      </View>
      {trailing}
    </View>
  );
}

function RowSubtitle({ children }) {
  if (typeof children !== 'string') return <View style={styles.subtitle}>{children}</View>;
  return (
    <AppText variant="caption" numberOfLines={4}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { maxWidth: '100%' },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
