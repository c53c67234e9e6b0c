import { useState } from 'react';

import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';

/**
 * A chip that opens a sheet of `options`, and shows the chosen one in place of `label`.
 *
 * @param {object} props
 * @param {unknown} props.value An option's value, or null for no filter.
 * @param {string} [props.allLabel] The label of the option that removes the filter.
 */
export function FilterChip({ label, options, value, onChange, allLabel = 'All' }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const allOption = {
    value: null,
    label: allLabel,
    icon: options[0]?.icon && 'list',
    tone: 'neutral',
  };

  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        aria-label={selectedOption ? `${label}: ${selectedOption.label}` : label}
        aria-expanded={isSheetVisible}
        isSelected={selectedOption !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={[allOption, ...options]}
        value={value ?? null}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
