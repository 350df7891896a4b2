import { changePeriodBound, changePeriodKind, getCalendarPeriod, splitIntoGraphBars } from './periods';

test.each([
  ['month', '2028-02-10', 0, '2028-02-01', '2028-02-29'],
  ['month', '2027-03-31', -1, '2027-02-01', '2027-02-28'],
  ['quarter', '2027-01-11', -1, '2026-10-01', '2026-12-31'],
  ['year', '2026-06-15', 1, '2027-01-01', '2027-12-31'],
])('returns the %s of %s at offset %d', (kind, date, offset, from, to) => {
  expect(getCalendarPeriod(kind, date, offset)).toEqual({ kind, from, to });
});

test.each([
  ['2026-01-01', '2026-12-01'],
  ['2027-01-01', '2027-01-01'],
])('changes the year from %s to its latest month that has begun', (yearStart, expectedFrom) => {
  expect(changePeriodKind(getCalendarPeriod('year', yearStart), 'month', '2027-01-11').from).toBe(expectedFrom);
});

test('moves the end of a custom period when its start passes it', () => {
  const period = changePeriodBound(getCalendarPeriod('month', '2027-01-11'), 'from', '2027-02-05');

  expect(period).toEqual({ kind: 'custom', from: '2027-02-05', to: '2027-02-05' });
});

test('splits a month into weeks from Monday, clipped to the month', () => {
  const { ranges } = splitIntoGraphBars(getCalendarPeriod('month', '2026-12-01'));

  expect(ranges.map(({ from, to }) => `${from.slice(8)}-${to.slice(8)}`).join()).toBe('01-06,07-13,14-20,21-27,28-31');
});

test.each([
  ['2027-01-11', '2027-01-11', 'day', 1],
  ['2027-03-25', '2027-03-31', 'day', 7],
  ['2026-01-01', '2026-12-31', 'month', 12],
  ['2025-12-31', '2026-12-31', 'year', 2],
  ['1990-01-01', '2027-01-11', 'year', 6],
])('splits %s to %s by %s into %d bars', (from, to, expectedUnit, expectedCount) => {
  const { unit, ranges } = splitIntoGraphBars({ from, to });

  expect([unit, ranges.length]).toEqual([expectedUnit, expectedCount]);
});
