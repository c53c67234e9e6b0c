import { Platform } from 'react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

/**
 * Mount it while the agent picks a date and time, inside a sheet. Props:
 * `{ value: Date, minimumDate?: Date, timeZone: string, onConfirm(date), onCancel() }`.
 * On Android `minimumDate` limits only the day, so the caller checks the time.
 */
export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
