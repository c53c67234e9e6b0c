import { Field } from './Field';
import { useFormField } from './useFormField';

/**
 * Binds a custom control to `name` in `form`, with a label, an error and scrolling to that error.
 *
 * @param {object} props Other props are passed to `Field`.
 * @param {(field: { value: unknown, onChange: (value: unknown) => void }) =>
 *   import('react').ReactNode} props.children
 */
export function FormField({ form, name, children, ...fieldProps }) {
  const { containerRef, value, error, onChange } = useFormField({ form, name });

  return (
    <Field ref={containerRef} error={error} {...fieldProps}>
      {children({ value, onChange })}
    </Field>
  );
}
