import { millisecondsInMinute } from 'date-fns/constants';
import { createFormatter, type Formatter } from './createFormatter';

const TODAY = '2027-01-11';

const CASES: [title: string, formatValue: (format: Formatter) => string, english: string, german: string][] = [
  ['km from tenths', (format) => format.formatKm(12_340), '1,234.0 km', '1.234,0 km'],
  ['whole km', (format) => format.formatWholeKm(48_809), '48,809 km', '48.809 km'],
  ['a decimal without grouping', (format) => format.formatDecimal(1234.5), '1234.5', '1234,5'],
  ['cents', (format) => format.formatCents(123_730), '€1,237.30', '1.237,30 €'],
  ['a percentage', (format) => format.formatPercent(0.626), '63%', '63 %'],
  ['minutes', (format) => format.formatDuration(33 * millisecondsInMinute), '33 min', '33 Min.'],
  ['hours and minutes', (format) => format.formatDuration(65 * millisecondsInMinute), '1 h 5 min', '1 Std. 5 Min.'],
  [
    'a duration that rounds to an hour',
    (format) => format.formatDuration(59.6 * millisecondsInMinute),
    '1 h',
    '1 Std.',
  ],
  ['today', (format) => format.formatDayHeading(TODAY, TODAY), 'Today', 'Heute'],
  ['yesterday', (format) => format.formatDayHeading('2026-12-31', '2027-01-01'), 'Yesterday', 'Gestern'],
  ['a day', (format) => format.formatDayHeading('2027-01-08', TODAY), 'Friday, 8 January', 'Freitag, 8. Januar'],
  [
    'a day of another year',
    (format) => format.formatDayHeading('2026-03-02', TODAY),
    'Monday, 2 March 2026',
    'Montag, 2. März 2026',
  ],
  [
    'a time at its own UTC offset',
    (format) => format.formatDateTime(Date.parse('2026-12-31T23:30:00Z'), 60),
    '1 Jan 2027, 00:30',
    '01.01.2027, 00:30',
  ],
];

test.each(CASES)('formats %s in both languages', (_title, formatValue, english, german) => {
  const actual = (['en', 'de'] as const).map((language) => formatValue(createFormatter(language)));

  expect(actual.map((text) => text.replaceAll('\u00a0', ' '))).toEqual([english, german]);
});
