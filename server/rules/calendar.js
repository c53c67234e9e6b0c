// A "date" here is a calendar date, YYYY-MM-DD. An "instant" is anything that `new Date` accepts.
const DAY_MS = 24 * 60 * 60 * 1000;
const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

/** Returns the wall clock of `timeZone` at `instant`, as `{ date, hour, minute }`. */
export function getBankDateTime(instant, timeZone) {
  const text = getFormatter(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute] = text.match(/\d+/g);
  // With hour12: false, some engines write midnight as 24.
  return { date: `${year}-${month}-${day}`, hour: Number(hour) % 24, minute: Number(minute) };
}

export function getBankDate(instant, timeZone) {
  return getBankDateTime(instant, timeZone).date;
}

function convertToUtcMs({ date, hour = 0, minute = 0 }) {
  return Date.parse(`${date}T00:00:00Z`) + (hour * 60 + minute) * 60_000;
}

/** Returns the Date at which the wall clock of `timeZone` shows `{ date, hour, minute }`. */
export function getBankInstant(dateTime, timeZone) {
  const wallClockMs = convertToUtcMs(dateTime);
  const getOffsetMs = (instantMs) =>
    convertToUtcMs(getBankDateTime(instantMs, timeZone)) - instantMs;
  const firstEstimateMs = wallClockMs - getOffsetMs(wallClockMs);
  const secondEstimateMs = wallClockMs - getOffsetMs(firstEstimateMs);
  // The estimates differ only near a daylight-saving change. A skipped time resolves forwards.
  const isExact = secondEstimateMs + getOffsetMs(secondEstimateMs) === wallClockMs;
  return new Date(isExact ? secondEstimateMs : Math.max(firstEstimateMs, secondEstimateMs));
}

export function addDays(date, dayCount) {
  return new Date(convertToUtcMs({ date }) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate, endDate) {
  return (convertToUtcMs({ date: endDate }) - convertToUtcMs({ date: startDate })) / DAY_MS;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date) {
  return (new Date(convertToUtcMs({ date })).getUTCDay() + 6) % 7;
}

export function isCalendarDate(date) {
  const isParsable = !Number.isNaN(convertToUtcMs({ date }));
  return isParsable && !date.startsWith('0000') && addDays(date, 0) === date;
}

/** Returns the completed years between `birthDate` and `today`. */
export function getAge(birthDate, today) {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

function getMonthStart(date) {
  return `${date.slice(0, 8)}01`;
}

function getPeriodDates(period, today) {
  if (period === 'today') return [today, addDays(today, 1)];
  if (period === 'week') {
    const monday = addDays(today, -getWeekdayIndex(today));
    return [monday, addDays(monday, 7)];
  }
  const monthStart = getMonthStart(today);
  return [monthStart, getMonthStart(addDays(monthStart, 31))];
}

/** Returns the `period` that contains `now`, as Dates: `start` inclusive and `end` exclusive. */
export function getPeriodRange(period, now, timeZone) {
  const [start, end] = getPeriodDates(period, getBankDate(now, timeZone)).map((date) =>
    getBankInstant({ date }, timeZone),
  );
  return { start, end };
}

/**
 * Returns 'overdue', 'today' or 'upcoming'.
 * @param todayRange The result of `getPeriodRange('today', ...)`.
 */
export function getDueSection(dueAt, todayRange) {
  const dueDate = new Date(dueAt);
  if (dueDate < todayRange.start) return 'overdue';
  return dueDate < todayRange.end ? 'today' : 'upcoming';
}
