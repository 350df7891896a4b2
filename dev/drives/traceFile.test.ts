import { parseTrace } from './traceFile';

const HEADER = 'timestamp_ms,latitude,longitude,speed_mps,accuracy_m';

test('a BOM, CRLF, blank lines and empty optional cells are accepted', () => {
  expect(parseTrace(`\ufeff${HEADER}\r\n\r\n1000, 52.1,7.8,,\r\n2000,52.2,7.9,-1,12.5\n\n`)).toEqual([
    { t: 1000, lat: 52.1, lon: 7.8, speed: null, accuracy: null },
    { t: 2000, lat: 52.2, lon: 7.9, speed: -1, accuracy: 12.5 },
  ]);
});

test('semicolons and an upper-case header are accepted', () => {
  const text = `${HEADER.toUpperCase()}\n1000,52.1,7.8,3,5`.replaceAll(',', ';');

  expect(parseTrace(text)).toEqual([{ t: 1000, lat: 52.1, lon: 7.8, speed: 3, accuracy: 5 }]);
});

test('a header without rows has no fixes', () => {
  expect(parseTrace(HEADER)).toEqual([]);
});

test.each([
  ['', 'empty file'],
  ['timestamp_ms,latitude,speed_mps,accuracy_m\n1,52,0,5', 'missing column longitude'],
  [`${HEADER}\n1,52,7,0,5\n2,north,7,0,5`, 'line 3: latitude is "north"'],
  [`${HEADER}\n1,,7,0,5`, 'line 2: latitude is ""'],
  [`${HEADER}\n1,52,700,0,5`, 'line 2: longitude is "700"; expected a number from -180 to 180'],
  [`${HEADER}\n1,52,7,fast,5`, 'line 2: speed_mps is "fast"'],
  [`${HEADER}\n1,52,7`, 'line 2'],
  [`${HEADER}\n1582890859,52,7,0,5`, 'timestamp_ms holds epoch seconds'],
])('the error for %j contains %j', (text, expectedMessage) => {
  expect(() => parseTrace(text)).toThrow(expectedMessage);
});
