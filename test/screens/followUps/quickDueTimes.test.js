import { listQuickDueTimes } from '../../../screens/followUps/quickDueTimes';

const TIME_ZONE = 'Asia/Kolkata';

test('the choices are whole hours in bank time', () => {
  expect(listQuickDueTimes('2027-01-11T13:20:00+05:30', TIME_ZONE)).toEqual([
    { label: 'Later today', value: '2027-01-11T10:30:00.000Z' },
    { label: 'Tomorrow', value: '2027-01-12T04:30:00.000Z' },
    { label: 'Next week', value: '2027-01-18T04:30:00.000Z' },
  ]);
});

test("Tomorrow follows the bank's date while UTC is still on the previous day", () => {
  expect(listQuickDueTimes('2027-01-31T00:10:00+05:30', TIME_ZONE)).toContainEqual({
    label: 'Tomorrow',
    value: '2027-02-01T04:30:00.000Z',
  });
});

test('"Later today" is not offered in the evening', () => {
  const options = listQuickDueTimes('2027-01-11T19:00:00+05:30', TIME_ZONE);

  expect(options.map(({ label }) => label)).toEqual(['Tomorrow', 'Next week']);
});
