import { ChipGroup } from '../ChipGroup';
import { FormField } from './FormField';

/** A `ChipGroup` bound to `name` in `form`. `onChange`, if given, is called after each change. */
export function FormChipGroup({
  form,
  name,
  label,
  labelHint,
  helperText,
  onChange,
  ...groupProps
}) {
  return (
    <FormField form={form} name={name} label={label} labelHint={labelHint} helperText={helperText}>
      {(field) => (
        <ChipGroup
          label={label}
          value={field.value}
          onChange={(value) => {
            field.onChange(value);
            onChange?.(value);
          }}
          {...groupProps}
        />
      )}
    </FormField>
  );
}
