import { hasErrors } from '@swagat/rules';
import { useMemo } from 'react';
import { get, set, useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage, getFieldErrorMessage } from '../../constants/messages';
import { playErrorHaptic } from '../haptics';
import { showToast } from '../toast';
import { createFieldRegistry } from './fieldRegistry';

/** Converts `{ 'customer.mobile': code }` to the nested errors of react-hook-form. */
function nestErrors(codesByPath) {
  const errors = {};
  for (const [path, code] of Object.entries(codesByPath)) set(errors, path, { type: code });
  return errors;
}

function createResolver(validate) {
  return (formValues) => {
    const { values, errors } = validate(formValues);
    return { values: hasErrors(errors) ? {} : values, errors: nestErrors(errors) };
  };
}

function extendForm(form) {
  const fieldRegistry = createFieldRegistry();

  function revealFirstError(errors) {
    const field = fieldRegistry.findField(({ name }) => get(errors, name)?.type);
    if (!field) return false;

    const { type: code } = get(errors, field.name);
    playErrorHaptic();
    field.reveal();
    AccessibilityInfo.announceForAccessibility(
      getFieldErrorMessage(field.name, code, form.getValues(field.name)),
    );
    return true;
  }

  return {
    ...form,
    fieldRegistry,

    get formState() {
      return form.formState;
    },

    handleSubmit(onValid, onInvalid) {
      return form.handleSubmit(onValid, (errors) => {
        const isRevealed = revealFirstError(errors);
        if (onInvalid) return onInvalid(errors);
        // Without a mounted field to show the error, the press would seem to do nothing.
        if (!isRevealed) {
          showToast({ type: 'error', message: getErrorMessage({ code: 'validation_failed' }) });
        }
      });
    },

    showFieldErrors(codesByPath) {
      for (const [path, code] of Object.entries(codesByPath ?? {})) {
        form.setError(path, { type: code });
      }
      return revealFirstError(nestErrors(codesByPath ?? {}));
    },
  };
}

/**
 * `useForm` driven by a rules function. Fields validate on blur and on submit, and a field with an
 * error validates on each change. The result is stable between renders, and differs in:
 * - `handleSubmit(onValid, onInvalid?)`, which passes the cleaned values to `onValid`, or else
 *   scrolls to the first invalid field and focuses it;
 * - `showFieldErrors(codesByPath)`, which does the same for the server's `fieldErrors`, and returns
 *   whether a mounted field shows one.
 *
 * @param {object} options Other options, such as `defaultValues`, are passed to `useForm`.
 * @param {(values: object) => { values: object, errors: Record<string, string> }} options.validate
 *   The function of the latest render is used.
 */
export function useValidatedForm({ validate, ...formOptions }) {
  const form = useForm({
    mode: 'onBlur',
    reValidateMode: 'onBlur',
    shouldFocusError: false,
    resolver: createResolver(validate),
    ...formOptions,
  });

  return useMemo(() => extendForm(form), [form]);
}
