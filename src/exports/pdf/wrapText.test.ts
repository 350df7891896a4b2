import * as fc from 'fast-check';
import { wrapText } from './wrapText';

test.each([
  ['Hafenweg 22, 48155 Münster', ['Hafenweg 22,', '48155 Münster']],
  ['Bäckerei Schulte-Öhmichen', ['Bäckerei Schulte-', 'Öhmichen']],
  ['eins\r\n\nzwei', ['eins', 'zwei']],
  ['0'.repeat(20), ['0'.repeat(15), '0'.repeat(5)]],
])('breaks %j to a width of 9 em', (text, expectedLines) => {
  expect(wrapText(text, 9)).toEqual(expectedLines);
});

test('loses no visible character', () => {
  const unit = fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.constantFrom(' ', '-', '\n'));
  const property = fc.property(fc.string({ unit, size: 'large' }), fc.integer({ min: 1, max: 40 }), (text, widthEm) => {
    expect(wrapText(text, widthEm).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
  });

  fc.assert(property, { seed: 6 });
});
