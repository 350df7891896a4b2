import { createI18n } from './createI18n';
import { formatChangeLogEntry } from './formatChangeLogEntry';

test.each([
  ['en', 'status', 'draft', 'reviewed', ['Status', 'Draft', 'Reviewed']],
  ['en', 'status', '', 'draft', ['Added by hand', null, 'Draft']],
  ['en', 'purpose', 'draft', '', ['Purpose', 'draft', '(empty)']],
  ['en', 'appendedNote', '', 'Parking fee', ['Note added', null, 'Parking fee']],
  ['en', 'merge', '10.2 + 4.0', '14.2', ['Trips merged', '10.2\u00A0km + 4.0\u00A0km', '14.2\u00A0km']],
  ['de', 'odoEnd', '', '48809', ['Kilometerstand Ende', '(leer)', '48.809\u00A0km']],
  ['de', 'split', '14.2', '10.2 + 4.0', ['Fahrt aufgeteilt', '14,2\u00A0km', '10,2\u00A0km + 4,0\u00A0km']],
])('formats in %s a change of %s from "%s" to "%s"', (language, field, oldValue, newValue, expected) => {
  const actual = formatChangeLogEntry(createI18n(language), { field, oldValue, newValue, applied: true });

  expect([actual.label, actual.oldValue, actual.newValue]).toEqual(expected);
});

test('marks an entry that lost a conflict', () => {
  const entry = { field: 'purpose', oldValue: 'Workshop', newValue: 'Kickoff', applied: false };

  expect(formatChangeLogEntry(createI18n('en'), entry).notAppliedText).toMatch(/^Not applied/);
});
