import { offsetPosition, snapToCell, type Position } from '@carrel/common/rules/grid';
import fc from 'fast-check';

function generateDegrees(min: number, max: number) {
  return fc.noBias(fc.integer({ min: min * 1e6, max: max * 1e6 })).map((value) => value / 1e6);
}

/** Anywhere on Earth, and often at the date line or near a pole. */
export const positionArbitrary: fc.Arbitrary<Position> = fc.record({
  lat: fc.oneof(
    generateDegrees(-90, 90),
    generateDegrees(70, 89),
    generateDegrees(89.75, 90),
    generateDegrees(-90, -89.75),
    fc.constantFrom(-90, 0, 90),
  ),
  lng: fc.oneof(
    generateDegrees(-180, 180),
    generateDegrees(179.984375, 180),
    generateDegrees(-180, -179.984375),
    fc.constantFrom(-180, 0, 180),
  ),
});

export function generateNearbyPosition(origin: Position, maxOffsetKm: number) {
  const offset = fc
    .noBias(fc.integer({ min: -1000, max: 1000 }))
    .map((value) => (value * maxOffsetKm) / 1000);
  return fc
    .tuple(offset, offset)
    .map(([northKm, eastKm]) => offsetPosition(origin, northKm, eastKm));
}

export function generatePositionInSameCell(position: Position) {
  const cell = snapToCell(position);
  return generateNearbyPosition(cell, 0.3).filter((candidate) => {
    const { lat, lng } = snapToCell(candidate);
    return lat === cell.lat && lng === cell.lng;
  });
}
