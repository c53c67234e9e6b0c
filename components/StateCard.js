import { StyleSheet, View } from 'react-native';

import { getErrorMessage, isConnectionError } from '../constants/messages';
import { COLORS, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { StateIllustration } from './StateIllustration';
import { useIsShortScreen } from './useIsShortScreen';

const VARIANTS = {
  empty: { icon: 'plus', button: { variant: 'accent' } },
  noMatches: {
    icon: 'search',
    title: 'No matches',
    message: 'Try another search, or clear the filters.',
    button: { title: 'Clear filters', variant: 'outline' },
  },
  error: {
    icon: 'alert-circle',
    title: 'Something went wrong',
    button: { title: 'Retry', icon: 'refresh-cw' },
  },
  offline: {
    icon: 'wifi-off',
    title: 'No connection',
    message: 'Check your mobile data or Wi-Fi. Nothing you saved is lost.',
    button: { title: 'Retry', icon: 'refresh-cw' },
  },
};

/**
 * Shown in place of content. `variant` supplies defaults for the other props.
 *
 * @param {object} props
 * @param {'empty' | 'noMatches' | 'error' | 'offline'} [props.variant]
 * @param {object} [props.action] `Button` props. Only `empty` needs a `title` in them.
 * @param {boolean} [props.isCollapsible] For a card below other content. On a short screen, an icon
 *   beside the text replaces the illustration, so that the action stays in view.
 */
export function StateCard({
  variant = 'empty',
  icon,
  title,
  message,
  action,
  isCollapsible = false,
  style,
}) {
  const defaults = VARIANTS[variant];
  const shownMessage = message ?? defaults.message;
  const shownIcon = icon ?? defaults.icon;
  const isCollapsed = useIsShortScreen() && isCollapsible;
  const align = isCollapsed ? undefined : 'center';

  return (
    <Card style={[!isCollapsed && styles.card, style]}>
      <View style={isCollapsed ? styles.row : styles.column}>
        {isCollapsed ? (
          <IconTile icon={shownIcon} tone="accent" size={48} />
        ) : (
          <StateIllustration icon={shownIcon} />
        )}
        <View aria-live="polite" style={isCollapsed ? styles.collapsedTexts : styles.texts}>
          <AppText role="heading" variant={isCollapsed ? 'section' : 'heading'} align={align}>
            {title ?? defaults.title}
          </AppText>
          {shownMessage ? (
            <AppText
              variant={isCollapsed ? 'caption' : 'body'}
              color={COLORS.textSecondary}
              align={align}
            >
              {shownMessage}
            </AppText>
          ) : null}
        </View>
      </View>
      {action ? <Button {...defaults.button} {...action} /> : null}
    </Card>
  );
}

/**
 * The offline or error state of a failed load, chosen by `error.code`.
 *
 * @param {object} props Other props are passed to `StateCard`.
 * @param {string} props.subject Completes "Couldn't load …", such as "your leads".
 */
export function LoadErrorCard({ error, subject, onRetry, ...cardProps }) {
  const action = onRetry && { onPress: onRetry };
  if (isConnectionError(error))
    return <StateCard variant="offline" action={action} {...cardProps} />;

  return (
    <StateCard
      variant="error"
      title={`Couldn't load ${subject}`}
      message={getErrorMessage(error)}
      action={action}
      {...cardProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xxl },
  column: { gap: SPACING.lg },
  texts: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  collapsedTexts: { flex: 1 },
});
