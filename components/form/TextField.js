import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput } from 'react-native';

import { COLORS, MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Field } from './Field';
import { getInputBoxStyle, inputStyles } from './inputStyles';

/**
 * A labelled input. It sets no `maxLength`, which would silently truncate a paste.
 *
 * @param {object} props `labelHint`, `error`, `warning` and `helperText` are those of `Field`.
 *   Other props are passed to `TextInput`.
 * @param {string} props.label Also the accessible name.
 * @param {string} [props.prefix] Fixed text before the value, such as "+91".
 * @param {boolean} [props.isPassword] Hides the text, and adds a button that reveals it.
 */
export function TextField({
  ref,
  containerRef,
  label,
  labelHint,
  error,
  warning,
  helperText,
  icon,
  prefix,
  isPassword = false,
  multiline = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useImperativeHandle(ref, () => inputRef.current, []);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      ref={containerRef}
      label={label}
      labelHint={labelHint}
      error={error}
      warning={warning}
      helperText={helperText}
      style={style}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={getInputBoxStyle({ isFocused, isInvalid: Boolean(error) })}
      >
        {icon && <Icon name={icon} style={multiline && styles.multilineIcon} />}
        {prefix && (
          <AppText color={COLORS.textSecondary} style={styles.prefix}>
            {prefix}
          </AppText>
        )}
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || warning || helperText || labelHint}
          multiline={multiline}
          secureTextEntry={isPassword && !isRevealed}
          placeholderTextColor={COLORS.textSecondary}
          cursorColor={COLORS.link}
          maxFontSizeMultiplier={MAX_FONT_SCALE.content}
          // Customers' details must not be filled from, or saved to, the agent's own autofill.
          autoComplete="off"
          autoCorrect={multiline}
          autoCapitalize={isPassword ? 'none' : 'sentences'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[inputStyles.text, multiline && styles.multilineText]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  prefix: { marginRight: -SPACING.xs },
  multilineIcon: { alignSelf: 'flex-start', marginTop: 14 },
  multilineText: {
    minHeight: 68,
    maxHeight: 156,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
  revealButton: { marginRight: -10 },
});
