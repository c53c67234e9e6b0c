import {
  countDaysBetween,
  getAge,
  getBankDateTime,
  getWeekdayIndex,
  parseDate,
} from '@swagat/rules';

import { formatPlural } from './text';

// `instant` and `now` are anything that `new Date` accepts, and `timeZone` is the bank's. Names
// come from these tables because Intl's abbreviations differ between Android and iOS.
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
const ADJACENT_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const DAYS_PER_WEEK = 7;
const MINUTE_MS = 60_000;
const MAX_CACHED_WALL_CLOCKS = 500;

const wallClockCache = new Map();

/** `getBankDateTime`, cached by minute: one label needs up to seven, and Hermes's Intl is slow. */
function getWallClock(instant, timeZone) {
  const key = `${timeZone} ${Math.floor(new Date(instant) / MINUTE_MS)}`;
  if (!wallClockCache.has(key)) {
    if (wallClockCache.size >= MAX_CACHED_WALL_CLOCKS) wallClockCache.clear();
    wallClockCache.set(key, getBankDateTime(instant, timeZone));
  }
  return wallClockCache.get(key);
}

function getWallDate(instant, timeZone) {
  return getWallClock(instant, timeZone).date;
}

function splitDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, monthName: MONTH_NAMES[month - 1], day };
}

function formatDayAndMonth(date) {
  const { day, monthName } = splitDate(date);
  return `${day} ${monthName.slice(0, 3)}`;
}

/** Returns the number of bank days from `now` to `instant`; negative for the past. */
function getDayOffset(instant, timeZone, now) {
  return countDaysBetween(getWallDate(now, timeZone), getWallDate(instant, timeZone));
}

/** Returns "14 Mar 1994" for a typed or YYYY-MM-DD date. Other text is unchanged. */
export function formatCalendarDate(text) {
  const { value: date } = parseDate(text);
  return date ? `${formatDayAndMonth(date)} ${splitDate(date).year}` : (text ?? '');
}

/** Returns "32 years old", or null unless `text` is a date on or before `today` (YYYY-MM-DD). */
export function formatAge(text, today) {
  const { value: birthDate } = parseDate(text);
  if (!birthDate || birthDate > today) return null;
  const age = getAge(birthDate, today);
  return age === 0 ? 'Under 1 year old' : `${formatPlural(age, 'year')} old`;
}

/** Returns "4:30 pm". */
export function formatTime(instant, timeZone) {
  const { hour, minute } = getWallClock(instant, timeZone);
  return `${hour % 12 || 12}:${String(minute).padStart(2, '0')} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Returns "11 Jan", with the year when it is not the current one. */
export function formatDate(instant, timeZone, now = Date.now()) {
  const date = getWallDate(instant, timeZone);
  const isCurrentYear = splitDate(date).year === splitDate(getWallDate(now, timeZone)).year;
  return isCurrentYear ? formatDayAndMonth(date) : formatCalendarDate(date);
}

/** Returns "Monday, 11 January". */
export function formatLongDate(instant, timeZone) {
  const date = getWallDate(instant, timeZone);
  const { day, monthName } = splitDate(date);
  return `${WEEKDAY_NAMES[getWeekdayIndex(date)]}, ${day} ${monthName}`;
}

/** Returns "Today, 4:30 pm", "Yesterday, 9:05 am" or "9 Jan, 11:20 am". */
export function formatDateTime(instant, timeZone, now = Date.now()) {
  const dayName = ADJACENT_DAY_NAMES[getDayOffset(instant, timeZone, now)];
  return `${dayName ?? formatDate(instant, timeZone, now)}, ${formatTime(instant, timeZone)}`;
}

/** Returns "Today", "Yesterday" or "2 days ago", a weekday in the coming week, or else the date. */
export function formatRelativeDay(instant, timeZone, now = Date.now()) {
  const dayOffset = getDayOffset(instant, timeZone, now);
  if (dayOffset in ADJACENT_DAY_NAMES) return ADJACENT_DAY_NAMES[dayOffset];
  if (Math.abs(dayOffset) >= DAYS_PER_WEEK) return formatDate(instant, timeZone, now);
  if (dayOffset < 0) return `${-dayOffset} days ago`;
  return WEEKDAY_NAMES[getWeekdayIndex(getWallDate(instant, timeZone))].slice(0, 3);
}

/** As `formatRelativeDay`, with the time from today onwards: "Today, 4:30 pm", "Wed, 11:00 am". */
export function formatDueTime(instant, timeZone, now = Date.now()) {
  const day = formatRelativeDay(instant, timeZone, now);
  return getDayOffset(instant, timeZone, now) < 0
    ? day
    : `${day}, ${formatTime(instant, timeZone)}`;
}
