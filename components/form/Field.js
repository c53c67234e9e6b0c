import { StyleSheet, View } from 'react-native';

import { COLORS, TONES } from '../../constants/theme';
import { AppText } from '../AppText';
import { useIosAnnouncement } from '../useIosAnnouncement';

/**
 * A label above `children`, and one message below: `error`, else `warning`, else `helperText`.
 *
 * @param {object} props
 * @param {string} [props.labelHint] Follows the label, such as "(optional)".
 */
export function Field({ ref, label, labelHint, error, warning, helperText, style, children }) {
  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      {label ? (
        <AppText variant="label">
          {label}
          {labelHint ? <AppText variant="caption">{` ${labelHint}`}</AppText> : null}
        </AppText>
      ) : null}
      {children}
      <FieldMessage error={error} warning={warning} helperText={helperText} />
    </View>
  );
}

function FieldMessage({ error, warning, helperText }) {
  useIosAnnouncement(!error && warning);

  if (error) {
    return (
      <AppText role="alert" variant="captionStrong" color={COLORS.danger}>
        {error}
      </AppText>
    );
  }
  if (warning) {
    return (
      <View aria-live="polite" collapsable={false}>
        <AppText variant="captionStrong" color={TONES.warning.text}>
          {warning}
        </AppText>
      </View>
    );
  }
  return helperText ? <AppText variant="caption">{helperText}</AppText> : null;
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
