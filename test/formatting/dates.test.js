import {
  formatAge,
  formatCalendarDate,
  formatDateTime,
  formatDueTime,
  formatLongDate,
  formatTime,
} from '../../formatting';

const TIME_ZONE = 'Asia/Kolkata';
const NOW = '2027-01-11T10:00:00+05:30';

test.each([
  ['2027-01-11T00:05:00+05:30', '12:05 am'],
  ['2027-01-11T12:00:00+05:30', '12:00 pm'],
  ['2027-01-11T11:00:00Z', '4:30 pm'],
])('formatTime writes %s as %s', (instant, expected) => {
  expect(formatTime(instant, TIME_ZONE)).toBe(expected);
});

test.each([
  ['2027-01-11T16:30:00+05:30', 'Today, 4:30 pm'],
  ['2027-01-12T09:00:00+05:30', 'Tomorrow, 9:00 am'],
  ['2027-01-13T11:00:00+05:30', 'Wed, 11:00 am'],
  ['2027-01-18T11:00:00+05:30', '18 Jan, 11:00 am'],
  ['2027-01-10T23:59:00+05:30', 'Yesterday'],
  ['2027-01-09T12:00:00+05:30', '2 days ago'],
  ['2026-12-20T12:00:00+05:30', '20 Dec 2026'],
])('formatDueTime writes %s as %s', (instant, expected) => {
  expect(formatDueTime(instant, TIME_ZONE, NOW)).toBe(expected);
});

test.each([
  ['Asia/Kolkata', 'Today, 12:10 am'],
  ['UTC', 'Yesterday, 6:40 pm'],
])('formatDateTime takes the day from the time zone %s', (timeZone, expected) => {
  expect(formatDateTime('2027-01-10T18:40:00Z', timeZone, NOW)).toBe(expected);
});

test('formatLongDate names the weekday and month', () => {
  expect(formatLongDate(NOW, TIME_ZONE)).toBe('Monday, 11 January');
});

test.each([
  ['2009-03-01', '1 Mar 2009'],
  ['14/03/1994', '14 Mar 1994'],
  ['14/03/19', '14/03/19'],
])('formatCalendarDate writes %s as %s', (text, expected) => {
  expect(formatCalendarDate(text)).toBe(expected);
});

test.each([
  ['14/03/1994', '32 years old'],
  ['11/01/2026', '1 year old'],
  ['12/01/2026', 'Under 1 year old'],
  ['12/01/2027', null],
  ['14/03', null],
])('formatAge writes %s as %p', (text, expected) => {
  expect(formatAge(text, '2027-01-11')).toBe(expected);
});
