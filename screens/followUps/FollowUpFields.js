import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ChipGroup, FormField, FormTextField, SelectField } from '../../components';
import { SPACING } from '../../constants/theme';
import { useBankCalendar } from '../../context/BankCalendarContext';
import { useServices } from '../../context/ServicesContext';
import { formatDateTime } from '../../formatting';
import { listQuickDueTimes } from './quickDueTimes';

/**
 * A follow-up's due time and note, at `${prefix}dueAt` and `${prefix}note` in `form`.
 * @param {boolean} props.isPicking The date and time picker is open. The sheet owns this state to
 *   hide its save button, which would ignore a time that is not confirmed yet.
 */
export function FollowUpFields({ form, prefix = '', isPicking, onPickingChange }) {
  const { DateTimePicker } = useServices();
  const { timeZone } = useBankCalendar();
  const [openedAt] = useState(() => new Date());

  function openPicker() {
    Keyboard.dismiss();
    onPickingChange(true);
  }

  function renderPicker({ value, onChange }) {
    return (
      <DateTimePicker
        value={new Date(Math.max(new Date(value), openedAt))}
        minimumDate={openedAt}
        timeZone={timeZone}
        onConfirm={(date) => {
          onChange(date.toISOString());
          onPickingChange(false);
        }}
        onCancel={() => onPickingChange(false)}
      />
    );
  }

  function renderChoices({ value, onChange }) {
    return (
      <>
        <ChipGroup
          label="When"
          options={listQuickDueTimes(openedAt, timeZone)}
          value={value}
          onChange={onChange}
        />
        <SelectField
          label="Date and time"
          icon="calendar"
          text={formatDateTime(value, timeZone)}
          onPress={openPicker}
        />
      </>
    );
  }

  return (
    <>
      <FormField form={form} name={`${prefix}dueAt`} style={styles.dueTime}>
        {isPicking ? renderPicker : renderChoices}
      </FormField>
      <FormTextField
        form={form}
        name={`${prefix}note`}
        label="Note"
        labelHint="(optional)"
        placeholder="What is it about?"
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  dueTime: { gap: SPACING.md },
});
