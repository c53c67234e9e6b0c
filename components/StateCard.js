import { StyleSheet, View } from 'react-native';

import { getErrorMessage, isConnectionError } from '../constants/messages';
import { COLORS, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { StateIllustration } from './StateIllustration';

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
 */
export function StateCard({ variant = 'empty', icon, title, message, action, style }) {
  const defaults = VARIANTS[variant];
  const shownMessage = message ?? defaults.message;

  return (
    <Card style={[styles.card, style]}>
      <StateIllustration icon={icon ?? defaults.icon} />
      <View aria-live="polite" style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title ?? defaults.title}
        </AppText>
        {shownMessage ? (
          <AppText color={COLORS.textSecondary} align="center">
            {shownMessage}
          </AppText>
        ) : null}
      </View>
      {action ? <Button {...defaults.button} {...action} /> : null}
    </Card>
  );
}

/**
 * The offline or error state of a failed load, chosen by `error.code`.
 *
 * @param {object} props
 * @param {string} props.subject Completes "Couldn't load …", such as "your leads".
 */
export function LoadErrorCard({ error, subject, onRetry }) {
  const action = onRetry && { onPress: onRetry };
  if (isConnectionError(error)) return <StateCard variant="offline" action={action} />;

  return (
    <StateCard
      variant="error"
      title={`Couldn't load ${subject}`}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xxl },
  texts: { gap: SPACING.xs },
});
