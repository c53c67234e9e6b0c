import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { BottomSheet } from './BottomSheet';
import { MenuRow } from './MenuRow';
import { RadioMark } from './SelectionMark';

/**
 * A list of choices. A press calls `onClose`, then `onSelect` with the option's value.
 *
 * @param {object} props Other props are passed to `BottomSheet`.
 * @param {{ value: unknown, label: string, description?: string, icon?: string, tone?: string,
 *   isDestructive?: boolean, disabled?: boolean }[]} props.options
 * @param {unknown} [props.value] The selected value or null. When undefined, the options are
 *   actions without radio marks.
 */
export function OptionSheet({ options, value, onSelect, onClose, ...sheetProps }) {
  const isChoice = value !== undefined;

  function selectOption(option) {
    onClose();
    onSelect(option.value);
  }

  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <View
        style={styles.options}
        {...(isChoice && { role: 'radiogroup', 'aria-label': sheetProps.title })}
      >
        {options.map((option) => (
          <MenuRow
            key={String(option.value)}
            icon={option.icon}
            tone={option.tone}
            title={option.label}
            subtitle={option.description}
            isDestructive={option.isDestructive}
            disabled={option.disabled}
            trailing={isChoice ? <RadioMark isChecked={option.value === value} /> : null}
            onPress={() => selectOption(option)}
            {...(isChoice && { role: 'radio', 'aria-checked': option.value === value })}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
