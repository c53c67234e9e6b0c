import { getBankDateTime, getBankInstant } from '@swagat/rules';
import { useState } from 'react';
import { InlinePickerLayout } from '../../device/dateTimePicker/InlinePickerLayout';

const padNumber = (number) => String(number).padStart(2, '0');

function formatInputValue(instant, timeZone) {
  const { date, hour, minute } = getBankDateTime(instant, timeZone);
  return `${date}T${padNumber(hour)}:${padNumber(minute)}`;
}

function parseInputValue(text, timeZone) {
  const [date, hour, minute] = text.split(/[T:]/);
  return getBankInstant({ date, hour: Number(hour), minute: Number(minute) }, timeZone);
}

/** The browser's own date and time input, in the layout of the iOS picker. */
export function DateTimePicker({ value, minimumDate, timeZone, onConfirm, onCancel }) {
  const [text, setText] = useState(() => formatInputValue(value, timeZone));

  return (
    <InlinePickerLayout
      onCancel={onCancel}
      onDone={() => onConfirm(text ? parseInputValue(text, timeZone) : value)}
    >
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={text}
        min={minimumDate && formatInputValue(minimumDate, timeZone)}
        max="2099-12-31T23:59"
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
    </InlinePickerLayout>
  );
}

const INPUT_STYLE = {
  boxSizing: 'border-box',
  width: '100%',
  height: 50,
  padding: '0 14px',
  border: '1px solid #8493A5',
  borderRadius: 14,
  font: '16px system-ui',
  color: '#10263F',
};
