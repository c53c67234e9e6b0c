import { useState, useSyncExternalStore } from 'react';

import { TextField } from './TextField';
import { useFormField } from './useFormField';

function resolveMessage(message, text) {
  return typeof message === 'function' ? message(text) : message;
}

/**
 * A `TextField` bound to `name` in `form`. The return key moves to the next text field, or closes
 * the keyboard in the last one, unless `onSubmitEditing` is given.
 *
 * @param {object} props Other props are passed to `TextField`.
 * @param {(text: string, previousText: string) => string} [props.mask] Rewrites each edit.
 * @param {(text: string) => string} [props.formatValue] Formats the text that is shown between
 *   edits. The form's value does not change.
 * @param {string | ((text: string) => string | null)} [props.helperText]
 * @param {string | ((text: string) => string | null)} [props.warning] Hidden during an edit, so
 *   that a half-typed value is not questioned.
 */
export function FormTextField({
  form,
  name,
  mask,
  formatValue,
  helperText,
  warning,
  onChangeText,
  onBlur,
  ...fieldProps
}) {
  const { containerRef, inputRef, ...field } = useFormField({ form, name, acceptsText: true });
  const [isEditing, setIsEditing] = useState(false);
  const nextField = useSyncExternalStore(form.fieldRegistry.subscribe, () =>
    form.fieldRegistry.findNextTextField(name),
  );
  const text = String(field.value ?? '');
  const shownText = formatValue && !isEditing ? formatValue(text) : text;
  const movesFocus = Boolean(nextField) && !fieldProps.onSubmitEditing;

  function handleChangeText(typedText) {
    const nextText = mask ? mask(typedText, shownText) : typedText;
    setIsEditing(true);
    field.onChange(nextText);
    onChangeText?.(nextText);
  }

  function handleBlur(event) {
    setIsEditing(false);
    field.onBlur();
    onBlur?.(event);
  }

  const returnKeyProps = movesFocus
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => nextField.focus() }
    : { returnKeyType: 'done' };

  return (
    <TextField
      ref={inputRef}
      containerRef={containerRef}
      value={shownText}
      error={field.error}
      warning={isEditing ? null : resolveMessage(warning, text)}
      helperText={resolveMessage(helperText, text)}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...(!fieldProps.multiline && returnKeyProps)}
      {...fieldProps}
    />
  );
}
