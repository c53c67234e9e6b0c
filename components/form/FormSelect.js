import { useState } from 'react';
import { Keyboard } from 'react-native';

import { OptionSheet } from '../OptionSheet';
import { SelectField } from './SelectField';
import { useFormField } from './useFormField';

/**
 * A `SelectField` with an `OptionSheet`, bound to `name` in `form`. A stored text value that is not
 * among `options` is shown as it is.
 */
export function FormSelect({ form, name, options, ...fieldProps }) {
  const { containerRef, value, error, onChange } = useFormField({ form, name });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <SelectField
        ref={containerRef}
        text={selectedOption?.label ?? value}
        error={error}
        onPress={openSheet}
        {...fieldProps}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={fieldProps.label}
        options={options}
        value={value ?? null}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
