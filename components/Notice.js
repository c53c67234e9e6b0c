import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useIosAnnouncement } from './useIosAnnouncement';

const DEFAULT_ICONS = {
  info: 'info',
  warning: 'alert-triangle',
  danger: 'x-circle',
  success: 'check-circle',
};

/**
 * @param {object} props
 * @param {keyof TONES} [props.tone]
 * @param {object} [props.action] `Button` props for a link below the message.
 */
export function Notice({ tone = 'info', icon, title, message, action, style, children }) {
  const { text, fill } = TONES[tone];
  const isAlert = tone === 'danger';
  useIosAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));

  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: fill }, style]}
    >
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? DEFAULT_ICONS.info}
        size={title ? 22 : 19}
        color={text}
      />
      <View style={styles.content}>
        {title ? (
          <AppText variant="section" color={text}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="captionStrong" color={text}>
            {message}
          </AppText>
        ) : null}
        {children}
        {action ? (
          <Button
            variant="text"
            color={text}
            trailingIcon="chevron-right"
            style={styles.action}
            {...action}
          />
        ) : null}
      </View>
    </View>
  );
}

/** Returns the `action` of a notice about a failed load or save. */
export function createRetryAction(onPress) {
  return { title: 'Retry', trailingIcon: 'refresh-cw', onPress };
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.notice,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginLeft: -SPACING.sm, marginTop: -6, marginBottom: -10 },
});
