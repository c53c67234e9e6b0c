import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, GRADIENTS, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { IconButton } from './IconButton';
import { useIsShortScreen } from './useIsShortScreen';

const GRADIENT_START = { x: 0.1, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/**
 * The gradient header. The title is large unless `onBack` or `onClose` adds a button before it.
 *
 * @param {object} props
 * @param {string} [props.title] Without it, only `children` are shown.
 * @param {string} [props.overline] A line above the title.
 * @param {import('react').ReactNode} [props.subtitle] A string or an element below the title.
 * @param {import('react').ReactNode} [props.right] Elements at the end of the title row.
 * @param {number} [props.overlap] Points by which the first card of the body covers the header.
 */
export function ScreenHeader({
  title,
  overline,
  subtitle,
  onBack,
  onClose,
  right,
  overlap = 0,
  style,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isCompact = Boolean(onBack || onClose);
  const isShortScreen = useIsShortScreen();
  const spacing = {
    paddingTop: insets.top + (isShortScreen ? SPACING.xs : SPACING.md),
    paddingBottom: (isShortScreen ? SPACING.md : SPACING.lg) + overlap,
    // The body's own top padding is cancelled too.
    marginBottom: overlap > 0 ? -(overlap + SPACING.lg) : 0,
  };

  return (
    <LinearGradient
      colors={GRADIENTS.header}
      start={GRADIENT_START}
      end={GRADIENT_END}
      testID="screen-header"
      style={[styles.header, spacing, style]}
    >
      {title ? (
        <View style={styles.titleRow}>
          {onBack && (
            <IconButton variant="header" icon="arrow-left" label="Go back" onPress={onBack} />
          )}
          {onClose && <IconButton variant="header" icon="x" label="Close" onPress={onClose} />}
          <View style={styles.titles}>
            <HeaderCaption>{overline}</HeaderCaption>
            <AppText
              role="heading"
              variant={isCompact ? 'heading' : 'title'}
              color={COLORS.onHeader}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE.singleLine}
            >
              {title}
            </AppText>
            <HeaderCaption>{subtitle}</HeaderCaption>
          </View>
          {right ? <View style={styles.right}>{right}</View> : null}
        </View>
      ) : null}
      {children}
    </LinearGradient>
  );
}

function HeaderCaption({ children }) {
  if (!children) return null;
  if (typeof children !== 'string') return children;
  return (
    <AppText
      variant="caption"
      color={COLORS.onHeaderSecondary}
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
    >
      {children}
    </AppText>
  );
}

/** A count or status on the header, such as "42 leads" or "Saved". */
export function HeaderBadge({ label, icon }) {
  return <Badge tone="header" label={label} icon={icon} />;
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  titleRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titles: { flex: 1 },
  right: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
