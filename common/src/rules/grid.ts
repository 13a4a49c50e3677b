import { z } from 'zod';

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export type Position = z.infer<typeof positionSchema>;

/** A range of latitudes or longitudes, in degrees. */
interface Interval {
  start: number;
  length: number;
}

interface Bounds {
  lat: Interval;
  lng: Interval;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const WORLD: Bounds = { lat: { start: -90, length: 180 }, lng: { start: -180, length: 360 } };

// Sizes in degrees of latitude: 500 m and 5 km.
const CELL_DEGREES = 0.0045;
const AREA_DEGREES = 0.045;

function getMiddle({ start, length }: Interval): number {
  return start + length / 2;
}

/** Divides `parent` into equal parts of about `targetLength` and returns the one with `value`. */
function findInterval(parent: Interval, targetLength: number, value: number): Interval {
  const partCount = Math.max(1, Math.round(parent.length / targetLength));
  const length = parent.length / partCount;
  const index = Math.max(0, Math.min(partCount - 1, Math.floor((value - parent.start) / length)));
  return { start: parent.start + index * length, length };
}

/** Rows nearer a pole have fewer columns, so a square keeps its width in metres. */
function findSquare(parent: Bounds, sizeDegrees: number, position: Position): Bounds {
  const lat = findInterval(parent.lat, sizeDegrees, position.lat);
  const widthDegrees = sizeDegrees / Math.cos(getMiddle(lat) * RADIANS_PER_DEGREE);
  const lng = findInterval(parent.lng, widthDegrees, position.lng === 180 ? -180 : position.lng);
  return { lat, lng };
}

function findArea(position: Position): Bounds {
  return findSquare(WORLD, AREA_DEGREES, position);
}

function findCell(position: Position): Bounds {
  return findSquare(findArea(position), CELL_DEGREES, position);
}

function getCentre({ lat, lng }: Bounds): Position {
  return { lat: Number(getMiddle(lat).toFixed(5)), lng: Number(getMiddle(lng).toFixed(5)) };
}

/** The centre of the fixed 500 m cell that contains `position`. */
export function snapToCell(position: Position): Position {
  return getCentre(findCell(position));
}

/** The centre of the fixed 5 km area that contains `position`. An area consists of whole cells. */
export function snapToArea(position: Position): Position {
  return getCentre(findArea(position));
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Position, to: Position): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(latTerm + lngScale * lngTerm)));
}
