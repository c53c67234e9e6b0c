import { createContext, useContext, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, TONES } from '../../constants/theme';
import { AppText } from '../AppText';
import { useIosAnnouncement } from '../useIosAnnouncement';

/** Provides `setErrors` of a container that shows its fields' errors, keyed by label, for them. */
export const SetFieldErrorsContext = createContext(null);

/**
 * A label above `children`, and one message below: `error`, else `warning`, else `helperText`.
 *
 * @param {object} props
 * @param {string} [props.labelHint] Follows the label, such as "(optional)".
 */
export function Field({ ref, label, labelHint, error, warning, helperText, style, children }) {
  const setErrors = useContext(SetFieldErrorsContext);
  const isErrorDelegated = Boolean(setErrors && error);

  useLayoutEffect(() => {
    setErrors?.((errors) => ({ ...errors, [label]: error }));
  }, [error, label, setErrors]);

  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      {label ? (
        <AppText variant="label">
          {label}
          {labelHint ? <AppText variant="caption">{` ${labelHint}`}</AppText> : null}
        </AppText>
      ) : null}
      {children}
      {!isErrorDelegated && (
        <FieldMessage error={error} warning={warning} helperText={helperText} />
      )}
    </View>
  );
}

export function FieldMessage({ error, warning, helperText }) {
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
