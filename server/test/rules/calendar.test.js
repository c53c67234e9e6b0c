import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDays,
  countDaysBetween,
  getAge,
  getBankDate,
  getBankDateTime,
  getBankInstant,
  getDueSection,
  getPeriodRange,
  getWeekdayIndex,
  PERIODS,
} from '@swagat/rules';
import fc from 'fast-check';
import { assertProperty, dateArbitrary, instantArbitrary } from '../support/properties.js';

const KOLKATA = 'Asia/Kolkata';
// A fixed offset, two kinds of daylight saving, a skipped midnight and the extremes of the offsets.
const timeZones = fc.constantFrom(
  KOLKATA,
  'Europe/London',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const periods = fc.constantFrom(...PERIODS);

test('the bank date changes at midnight in bank time', () => {
  assert.equal(getBankDate('2027-02-28T18:29:59.999Z', KOLKATA), '2027-02-28');
  assert.deepEqual(getBankDateTime('2027-02-28T18:30:00Z', KOLKATA), {
    date: '2027-03-01',
    hour: 0,
    minute: 0,
  });
});

for (const [period, now, startDate, endDate] of [
  ['today', '2027-01-17T23:59', '2027-01-17', '2027-01-18'],
  ['week', '2027-01-17T23:59', '2027-01-11', '2027-01-18'],
  ['week', '2027-01-18T00:00', '2027-01-18', '2027-01-25'],
  ['week', '2027-01-01T12:00', '2026-12-28', '2027-01-04'],
  ['month', '2028-02-29T23:59', '2028-02-01', '2028-03-01'],
  ['month', '2026-12-31T23:59', '2026-12-01', '2027-01-01'],
]) {
  test(`the period ${period} at ${now} is ${startDate} to ${endDate}`, () => {
    assert.deepEqual(getPeriodRange(period, `${now}+05:30`, KOLKATA), {
      start: new Date(`${startDate}T00:00+05:30`),
      end: new Date(`${endDate}T00:00+05:30`),
    });
  });
}

test('a period contains its instant', () => {
  assertProperty([periods, instantArbitrary, timeZones], (period, now, timeZone) => {
    const { start, end } = getPeriodRange(period, now, timeZone);
    assert.ok(start <= now && now < end);
  });
});

test('consecutive periods have no gap and no overlap', () => {
  assertProperty([periods, instantArbitrary, timeZones], (period, now, timeZone) => {
    const range = getPeriodRange(period, now, timeZone);
    assert.deepEqual(getPeriodRange(period, range.end - 1, timeZone), range);
    assert.deepEqual(getPeriodRange(period, range.end, timeZone).start, range.end);
  });
});

test('a week starts on Monday', () => {
  assertProperty([instantArbitrary, timeZones], (now, timeZone) => {
    const { start } = getPeriodRange('week', now, timeZone);
    assert.equal(start.toLocaleDateString('en', { timeZone, weekday: 'long' }), 'Monday');
  });
});

test('getBankInstant inverts getBankDateTime', () => {
  assertProperty([instantArbitrary, timeZones], (instant, timeZone) => {
    const dateTime = getBankDateTime(instant, timeZone);
    assert.deepEqual(getBankDateTime(getBankInstant(dateTime, timeZone), timeZone), dateTime);
  });
});

test('a day whose midnight is skipped starts at 01:00', () => {
  const start = getBankInstant({ date: '2022-09-11' }, 'America/Santiago');
  assert.deepEqual(start, new Date('2022-09-11T01:00-03:00'));
});

test('countDaysBetween inverts addDays', () => {
  assertProperty([dateArbitrary, fc.integer({ min: -999, max: 999 })], (date, dayCount) => {
    assert.equal(countDaysBetween(date, addDays(date, dayCount)), dayCount);
  });
});

test('the weekday index runs from Monday to Sunday', () => {
  assert.deepEqual(['2027-01-11', '2027-01-17'].map(getWeekdayIndex), [0, 6]);
});

for (const [birthDate, today, expectedAge] of [
  ['2009-03-01', '2027-02-28', 17],
  ['2009-03-01', '2027-03-01', 18],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
]) {
  test(`someone born on ${birthDate} is ${expectedAge} on ${today}`, () => {
    assert.equal(getAge(birthDate, today), expectedAge);
  });
}

for (const [dueAt, expectedSection] of [
  ['2027-01-10T23:59:59.999', 'overdue'],
  ['2027-01-11T00:00', 'today'],
  ['2027-01-11T23:59:59.999', 'today'],
  ['2027-01-12T00:00', 'upcoming'],
]) {
  test(`on 11 January, an item due at ${dueAt} is ${expectedSection}`, () => {
    const todayRange = getPeriodRange('today', '2027-01-11T12:00+05:30', KOLKATA);
    assert.equal(getDueSection(`${dueAt}+05:30`, todayRange), expectedSection);
  });
}
