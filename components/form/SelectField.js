import { StyleSheet } from 'react-native';

import { COLORS } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { getInputBoxStyle } from './inputStyles';

/**
 * A field that looks like an input and opens a picker.
 *
 * @param {object} props Other props are passed to `Field`.
 * @param {string} [props.text] The current choice in the user's words.
 */
export function SelectField({ text, placeholder = 'Choose', icon, onPress, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={text ? `${fieldProps.label}: ${text}` : fieldProps.label}
        onPress={onPress}
        style={getInputBoxStyle({ isInvalid: Boolean(fieldProps.error) })}
      >
        {icon && <Icon name={icon} />}
        <AppText
          color={text ? COLORS.text : COLORS.textSecondary}
          numberOfLines={1}
          style={styles.text}
        >
          {text || placeholder}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
