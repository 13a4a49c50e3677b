import {
  getDistanceKm,
  getGridId,
  listCellsWithin,
  offsetPosition,
  snapToArea,
  snapToCell,
  snapToSector,
} from '@carrel/common/rules/grid';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { spreadPin } from '../../frontend/src/screens/map/spreadPin';
import { generateNearbyPosition, positionArbitrary } from '../support/positions';

fc.configureGlobal({ seed: 4, numRuns: 2000 });

describe('cells and areas', () => {
  test('a position is within 500 m of the centre of its cell', () => {
    fc.assert(
      fc.property(positionArbitrary, (position) => {
        expect(getDistanceKm(position, snapToCell(position))).toBeLessThan(0.5);
      }),
    );
  });

  test('a cell reaches at least 170 m from its centre in every direction', () => {
    const offset = fc.constantFrom(-0.17, 0, 0.17);
    fc.assert(
      fc.property(positionArbitrary.map(snapToCell), offset, offset, (cell, northKm, eastKm) => {
        expect(snapToCell(offsetPosition(cell, northKm, eastKm))).toEqual(cell);
      }),
    );
  });

  test('an area consists of whole cells', () => {
    fc.assert(
      fc.property(positionArbitrary, (position) => {
        expect(snapToArea(snapToCell(position))).toEqual(snapToArea(position));
      }),
    );
  });

  test('a position is within 5 km of the centre of its area', () => {
    fc.assert(
      fc.property(positionArbitrary, (position) => {
        expect(getDistanceKm(position, snapToArea(position))).toBeLessThan(5);
      }),
    );
  });

  test('longitudes 180 and -180 share a cell', () => {
    expect(snapToCell({ lat: -16.8, lng: 180 })).toEqual(snapToCell({ lat: -16.8, lng: -180 }));
  });

  test('a spread pin stays inside its cell', () => {
    fc.assert(
      fc.property(positionArbitrary.map(snapToCell), fc.uuid(), (cell, userId) => {
        expect(snapToCell(spreadPin(cell, userId))).toEqual(cell);
      }),
    );
  });
});

describe('getDistanceKm', () => {
  test.each([
    ['from Paris to London', { lat: 48.8566, lng: 2.3522 }, { lat: 51.5074, lng: -0.1278 }, 343.56],
    ['across the date line', { lat: 0, lng: 179.99 }, { lat: 0, lng: -179.99 }, 2.22],
    ['across the pole', { lat: 89.99, lng: 0 }, { lat: 89.99, lng: 180 }, 2.22],
  ])('measures %s', (_name, from, to, expectedKm) => {
    expect(getDistanceKm(from, to)).toBeCloseTo(expectedKm, 1);
  });
});

describe('listCellsWithin', () => {
  const searchArbitrary = fc
    .record({ origin: positionArbitrary.map(snapToCell), radiusKm: fc.constantFrom(1, 5, 25) })
    .chain((search) =>
      fc
        .array(generateNearbyPosition(search.origin, search.radiusKm), { minLength: 50 })
        .map((positions) => ({ ...search, positions })),
    );

  test('lists a cell, with its area and sector, exactly when its centre is in range', () => {
    const property = fc.property(searchArbitrary, ({ origin, radiusKm, positions }) => {
      const cells = listCellsWithin(origin, radiusKm);
      for (const position of positions) {
        const centre = snapToCell(position);
        const distanceKm = getDistanceKm(origin, centre);
        const areaId = getGridId(snapToArea(position));
        const sectorId = getGridId(snapToSector(position));
        expect(
          cells.filter((cell) => cell.centre.lat === centre.lat && cell.centre.lng === centre.lng),
        ).toEqual(distanceKm <= radiusKm ? [{ centre, areaId, sectorId, distanceKm }] : []);
      }
    });
    fc.assert(property, { numRuns: 200 });
  });

  test('the areas within 5 km fit into one query group of 14', () => {
    const property = fc.property(positionArbitrary.map(snapToCell), (origin) => {
      const areaIds = new Set(listCellsWithin(origin, 5).map((cell) => cell.areaId));
      expect(areaIds.size).toBeLessThanOrEqual(14);
    });
    fc.assert(property);
  });
});
