import { formatDistance, getDistanceMeters } from '../../src/utils/distance';

it('measures one degree of latitude as 111 km', () => {
  expect(getDistanceMeters({ lat: 40, lng: -74 }, { lat: 41, lng: -74 })).toBeCloseTo(111_195, -1);
});

it('measures across the antimeridian by the shorter arc', () => {
  expect(getDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(
    111_195,
    -1,
  );
});

it.each([
  [0, '0.1 km away'],
  [2349, '2.3 km away'],
  [14_400, '14 km away'],
  [5_570_000, '5,570 km away'],
])('formats %d meters as "%s"', (meters, expectedText) => {
  expect(formatDistance(meters, true)).toBe(expectedText);
});
