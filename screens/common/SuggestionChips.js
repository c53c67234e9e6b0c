import { useWatch } from 'react-hook-form';

import { ChipGroup } from '../../components';

const SEPARATOR = '. ';

/**
 * Common first sentences for the text at `name` in `form`. A chip replaces the previous suggestion
 * and keeps what was typed.
 * @param {string[]} props.suggestions
 */
export function SuggestionChips({ form, name, label, suggestions }) {
  const text = useWatch({ control: form.control, name });
  const selected = suggestions.find(
    (suggestion) => text.trimEnd() === suggestion || text.startsWith(suggestion + SEPARATOR),
  );
  const typedText = selected ? text.slice(selected.length + SEPARATOR.length) : text;

  function applySuggestion(suggestion) {
    const nextText = [suggestion, typedText].filter(Boolean).join(SEPARATOR);
    form.setValue(name, nextText, { shouldDirty: true, shouldValidate: Boolean(nextText) });
  }

  return (
    <ChipGroup
      label={label}
      options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
      value={selected}
      onChange={applySuggestion}
      isClearable
    />
  );
}
