import { VENUES } from '../venues';
import { getDistanceKm, RADIANS_PER_DEGREE, type Position } from './grid';

function toUnitVector({ lat, lng }: Position) {
  const latitude = lat * RADIANS_PER_DEGREE;
  const longitude = lng * RADIANS_PER_DEGREE;
  return {
    x: Math.cos(latitude) * Math.cos(longitude),
    y: Math.cos(latitude) * Math.sin(longitude),
    z: Math.sin(latitude),
  };
}

/** The mean on the sphere. Averaging degrees fails across the date line and near the poles. */
export function getMidpoint(positions: Position[]): Position {
  const { x, y, z } = positions
    .map(toUnitVector)
    .reduce((sum, vector) => ({ x: sum.x + vector.x, y: sum.y + vector.y, z: sum.z + vector.z }));
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lng: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

export function listVenuesByDistance(origin: Position) {
  return VENUES.map((venue) => ({ ...venue, distanceKm: getDistanceKm(origin, venue) })).sort(
    (first, second) => first.distanceKm - second.distanceKm,
  );
}
