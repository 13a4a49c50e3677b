import { getDistanceKm } from '@carrel/common/rules/grid';
import { getMidpoint, listVenuesByDistance } from '@carrel/common/rules/midpoint';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const PROPERTY_OPTIONS = { seed: 8022, numRuns: 500 };

function generateDegrees(min: number, max: number) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

const ANY_LATITUDE = generateDegrees(-90, 90);
const ANY_LONGITUDE = generateDegrees(-180, 180);
const POSITIONS_BY_REGION = {
  anywhere: fc.record({ lat: ANY_LATITUDE, lng: ANY_LONGITUDE }),
  'at the date line': fc.record({
    lat: ANY_LATITUDE,
    lng: fc.oneof(generateDegrees(179, 180), generateDegrees(-180, -179)),
  }),
  'near the north pole': fc.record({ lat: generateDegrees(80, 90), lng: ANY_LONGITUDE }),
  'near the south pole': fc.record({ lat: generateDegrees(-90, -80), lng: ANY_LONGITUDE }),
};

test.each(Object.entries(POSITIONS_BY_REGION))(
  'the midpoint is half the distance from each position: %s',
  (_region, positions) => {
    const property = fc.property(positions, positions, (first, second) => {
      const distanceKm = getDistanceKm(first, second);
      // Antipodes have no unique midpoint.
      fc.pre(distanceKm < 20_000);
      const midpoint = getMidpoint([first, second]);
      expect(getDistanceKm(first, midpoint)).toBeCloseTo(distanceKm / 2, 2);
      expect(getDistanceKm(second, midpoint)).toBeCloseTo(distanceKm / 2, 2);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  },
);

test('the midpoint of 179° E and 179° W is on the date line', () => {
  const midpoint = getMidpoint([
    { lat: -17, lng: 179 },
    { lat: -17, lng: -179 },
  ]);
  expect(Math.abs(midpoint.lng)).toBeCloseTo(180);
});

test('venues are ordered by distance from any origin', () => {
  const property = fc.property(POSITIONS_BY_REGION.anywhere, (origin) => {
    const distances = listVenuesByDistance(origin).map((venue) => getDistanceKm(origin, venue));
    expect(distances).toEqual([...distances].sort((first, second) => first - second));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the nearest venue can be across the date line', () => {
  const tonga = { lat: -21.14, lng: -175.2 };
  expect(listVenuesByDistance(tonga)[0].cityName).toBe('Auckland');
});
