import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { InlinePickerLayout } from './InlinePickerLayout';

export function IosDateTimePicker({ value, minimumDate, timeZone, onConfirm, onCancel }) {
  // The wheels show `minimumDate` in place of an earlier value, without reporting a change.
  const [selectedDate, setSelectedDate] = useState(value < minimumDate ? minimumDate : value);

  return (
    <InlinePickerLayout onCancel={onCancel} onDone={() => onConfirm(selectedDate)}>
      <NativeDateTimePicker
        mode="datetime"
        display="spinner"
        themeVariant="light"
        value={selectedDate}
        minimumDate={minimumDate}
        timeZoneName={timeZone}
        onValueChange={(event, date) => setSelectedDate(date)}
      />
    </InlinePickerLayout>
  );
}
