import { movePosition } from '../../dev/drives/drives';
import { cutRoute, decodeRoute, encodeRoute, extendEncodedRoute, getRouteLengthMeters, simplifyRoute } from './route';

const ORIGIN = { lat: 52, lon: 7.8 };
const POSITIONS = [ORIGIN, { lat: 52.01234, lon: 7.81 }, { lat: 52.02, lon: 7.79999 }, { lat: 52.03, lon: 7.8 }];

test('encodeRoute writes the polyline format', () => {
  const positions = [
    { lat: 38.5, lon: -120.2 },
    { lat: 40.7, lon: -120.95 },
  ];
  expect(encodeRoute(positions)).toBe('_p~iF~ps|U_ulLnnqC');
});

test('an encoded route holds no time or speed', () => {
  const waypoint = { ...ORIGIN, t: 1_800_000_000_000, speed: 12 };
  expect(decodeRoute(encodeRoute([waypoint]))).toEqual([ORIGIN]);
});

test('extendEncodedRoute equals encoding the whole route', () => {
  expect(extendEncodedRoute(encodeRoute(POSITIONS.slice(0, 2)), POSITIONS.slice(1))).toBe(encodeRoute(POSITIONS));
});

test.each([
  { offsetMeters: 24, expectedCount: 2 },
  { offsetMeters: 26, expectedCount: 3 },
])(
  'simplifyRoute keeps $expectedCount positions at an offset of $offsetMeters m',
  ({ offsetMeters, expectedCount }) => {
    const northbound = [ORIGIN, movePosition(ORIGIN, 500, offsetMeters), movePosition(ORIGIN, 1000)];
    const eastbound = [ORIGIN, movePosition(ORIGIN, offsetMeters, 500), movePosition(ORIGIN, 0, 1000)];
    expect(simplifyRoute(northbound)).toHaveLength(expectedCount);
    expect(simplifyRoute(eastbound)).toHaveLength(expectedCount);
  },
);

test('getRouteLengthMeters sums the segments', () => {
  expect(getRouteLengthMeters([ORIGIN, movePosition(ORIGIN, 300), ORIGIN])).toBeCloseTo(600, 3);
});

test('cutRoute cuts the segment that contains the position', () => {
  const position = { lat: 52.025, lon: 7.8 };
  expect(cutRoute(POSITIONS, position)).toEqual([
    [...POSITIONS.slice(0, 3), position],
    [position, POSITIONS[3]],
  ]);
});
