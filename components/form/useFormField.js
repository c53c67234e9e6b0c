import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getFieldErrorMessage } from '../../constants/messages';
import { ScrollToViewContext } from '../ScrollArea';

/**
 * Binds one field to a `useValidatedForm` form. Only the calling component renders on a change.
 * Attach `containerRef` to the field's outer view, and `inputRef` to its `TextInput` if it has one.
 *
 * @param {{ form: object, name: string, acceptsText?: boolean }} options
 * @returns {{ value: unknown, error: string | undefined, onChange: (value: unknown) => void,
 *   onBlur: () => void, containerRef: object, inputRef: object }}
 */
export function useFormField({ form, name, acceptsText = false }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const scrollToView = useContext(ScrollToViewContext);
  const containerRef = useRef(null);
  const inputRef = useRef(null);
  const errorCode = fieldState.error?.type;

  const revealField = useEffectEvent(() => {
    if (inputRef.current) inputRef.current.focus();
    else Keyboard.dismiss();
    if (containerRef.current) scrollToView?.(containerRef.current);
  });

  useEffect(
    () =>
      form.fieldRegistry.addField({
        name,
        acceptsText,
        focus: () => inputRef.current?.focus(),
        reveal: () => revealField(),
      }),
    [form, name, acceptsText],
  );

  function onChange(value) {
    field.onChange(value);
    if (errorCode) form.trigger(name);
  }

  return {
    value: field.value,
    error: errorCode && getFieldErrorMessage(name, errorCode, field.value),
    onChange,
    onBlur: field.onBlur,
    containerRef,
    inputRef,
  };
}
