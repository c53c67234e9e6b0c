import { hasErrors } from '@swagat/rules';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components';
import { SPACING } from '../../constants/theme';
import { SaveButtons } from '../common/SaveButtons';

const DOUBLE_TAP_MS = 350;

/**
 * @param props.submission The result of `useSubmission`.
 * @param props.errors The application's errors. With any, Submit passes them to `onInvalid`.
 * @param {boolean} props.isAfterNext Submit has just replaced Next, so the second tap of a double
 *   tap must not reach it.
 */
export function SubmitButtons({ form, submission, errors, isAfterNext, onInvalid, onSubmitted }) {
  const [isIgnoringTaps, setIsIgnoringTaps] = useState(isAfterNext);

  useEffect(() => {
    const timer = setTimeout(() => setIsIgnoringTaps(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View testID="submit-buttons" style={[styles.buttons, isIgnoringTaps && styles.inert]}>
      {hasErrors(errors) ? (
        <Button title="Submit" variant="accent" onPress={() => onInvalid(errors)} />
      ) : (
        <SaveButtons
          title="Submit"
          variant="accent"
          form={form}
          mutation={submission}
          onSaved={onSubmitted}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  inert: { pointerEvents: 'none' },
});
