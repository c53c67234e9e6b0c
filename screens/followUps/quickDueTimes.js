import { addDays, getBankDateTime, getBankInstant } from '@swagat/rules';

const MORNING_HOUR = 10;
const LAST_CALLING_HOUR = 21;
const LATER_TODAY_HOURS = 3;

function getMorning(dayOffset, now, timeZone) {
  const date = addDays(getBankDateTime(now, timeZone).date, dayOffset);
  return getBankInstant({ date, hour: MORNING_HOUR }, timeZone).toISOString();
}

/** Returns tomorrow morning in bank time, as an ISO timestamp. */
export function getDefaultDueTime(now, timeZone) {
  return getMorning(1, now, timeZone);
}

/** Returns chip options whose values are ISO timestamps. "Later today" ends in the evening. */
export function listQuickDueTimes(now, timeZone) {
  const { date, hour } = getBankDateTime(now, timeZone);
  const laterHour = hour + LATER_TODAY_HOURS;
  const options = [
    { label: 'Tomorrow', value: getDefaultDueTime(now, timeZone) },
    { label: 'Next week', value: getMorning(7, now, timeZone) },
  ];
  if (laterHour > LAST_CALLING_HOUR) return options;

  const laterToday = getBankInstant({ date, hour: laterHour }, timeZone).toISOString();
  return [{ label: 'Later today', value: laterToday }, ...options];
}
