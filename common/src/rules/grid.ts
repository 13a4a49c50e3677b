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
export const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
const CENTRE_DECIMAL_COUNT = 5;
const WORLD: Bounds = { lat: { start: -90, length: 180 }, lng: { start: -180, length: 360 } };

// Sizes in degrees of latitude: 500 m, 5 km and 25 km.
const CELL_DEGREES = 0.0045;
const AREA_DEGREES = 0.045;
const SECTOR_DEGREES = 0.225;
const AREA_SIZE_KM = AREA_DEGREES * KM_PER_DEGREE;

function getMiddle({ start, length }: Interval): number {
  return start + length / 2;
}

function wrapLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

/** The degrees of longitude at `lat` that are as long as `latDegrees` degrees of latitude. */
function toLongitudeDegrees(latDegrees: number, lat: number): number {
  return latDegrees / Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Divides `parent` into equal parts of about `targetLength`. */
function divideInterval(parent: Interval, targetLength: number) {
  const partCount = Math.max(1, Math.round(parent.length / targetLength));
  const length = parent.length / partCount;
  const getPart = (index: number): Interval => ({ start: parent.start + index * length, length });
  return {
    listParts: () => Array.from({ length: partCount }, (_, index) => getPart(index)),
    findPart(value: number) {
      const index = Math.floor((value - parent.start) / length);
      return getPart(Math.max(0, Math.min(partCount - 1, index)));
    },
  };
}

/** Rows nearer a pole have fewer columns, so a square keeps its width in metres. */
function divideRow({ lat, lng }: Bounds, sizeDegrees: number) {
  return divideInterval(lng, toLongitudeDegrees(sizeDegrees, getMiddle(lat)));
}

function findSquare(parent: Bounds, sizeDegrees: number, position: Position): Bounds {
  const lat = divideInterval(parent.lat, sizeDegrees).findPart(position.lat);
  const columns = divideRow({ lat, lng: parent.lng }, sizeDegrees);
  return { lat, lng: columns.findPart(position.lng === 180 ? -180 : position.lng) };
}

function findArea(position: Position): Bounds {
  return findSquare(WORLD, AREA_DEGREES, position);
}

function findCell(position: Position): Bounds {
  return findSquare(findArea(position), CELL_DEGREES, position);
}

function getCentre({ lat, lng }: Bounds): Position {
  return roundPosition({ lat: getMiddle(lat), lng: getMiddle(lng) }, CENTRE_DECIMAL_COUNT);
}

export function roundPosition({ lat, lng }: Position, decimalCount: number): Position {
  const scale = 10 ** decimalCount;
  return { lat: Math.round(lat * scale) / scale, lng: Math.round(lng * scale) / scale };
}

/** The centre of the fixed 500 m cell that contains `position`. */
export function snapToCell(position: Position): Position {
  return getCentre(findCell(position));
}

/** The centre of the fixed 5 km area that contains `position`. An area consists of whole cells. */
export function snapToArea(position: Position): Position {
  return getCentre(findArea(position));
}

/** The centre of the fixed 25 km sector to which the area of `position` belongs. */
export function snapToSector(position: Position): Position {
  return getCentre(findSquare(WORLD, SECTOR_DEGREES, snapToArea(position)));
}

/** The id of the cell, area or sector whose centre is given. */
export function getGridId({ lat, lng }: Position): string {
  return `${lat},${lng}`;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Position, to: Position): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(latTerm + lngScale * lngTerm)));
}

/** Moves `position` on a locally flat Earth, which is accurate for short distances. */
export function offsetPosition(position: Position, northKm: number, eastKm: number): Position {
  return {
    lat: Math.max(-90, Math.min(90, position.lat + northKm / KM_PER_DEGREE)),
    lng: wrapLongitude(position.lng + toLongitudeDegrees(eastKm / KM_PER_DEGREE, position.lat)),
  };
}

/** The areas whose centres are within `reachKm` of `origin`. */
function listAreasWithin(origin: Position, reachKm: number): Map<string, Bounds> {
  const maxRowOffset = Math.ceil(reachKm / AREA_SIZE_KM);
  // Near a pole a row curves, so up to a whole circumference of it lies inside the circle.
  const maxColumnOffset = Math.ceil(Math.PI * maxRowOffset);
  const areasById = new Map<string, Bounds>();
  for (let rowOffset = -maxRowOffset; rowOffset <= maxRowOffset; rowOffset++) {
    const lat = snapToArea(origin).lat + rowOffset * AREA_DEGREES;
    const column = findArea({ lat, lng: origin.lng }).lng;
    for (let columnOffset = -maxColumnOffset; columnOffset <= maxColumnOffset; columnOffset++) {
      const lng = wrapLongitude(getMiddle(column) + columnOffset * column.length);
      const area = findArea({ lat, lng });
      const centre = getCentre(area);
      if (getDistanceKm(origin, centre) <= reachKm) areasById.set(getGridId(centre), area);
    }
  }
  return areasById;
}

function listCellCentres(area: Bounds): Position[] {
  const rows = divideInterval(area.lat, CELL_DEGREES).listParts();
  return rows.flatMap((lat) => {
    const columns = divideRow({ lat, lng: area.lng }, CELL_DEGREES).listParts();
    return columns.map((lng) => getCentre({ lat, lng }));
  });
}

export interface NearbyCell {
  centre: Position;
  areaId: string;
  sectorId: string;
  distanceKm: number;
}

/** The cells whose centres are within `radiusKm` of `origin`, nearest first. */
export function listCellsWithin(origin: Position, radiusKm: number): NearbyCell[] {
  const cells: NearbyCell[] = [];
  for (const [areaId, area] of listAreasWithin(origin, radiusKm + AREA_SIZE_KM)) {
    const sectorId = getGridId(snapToSector(getCentre(area)));
    for (const centre of listCellCentres(area)) {
      const distanceKm = getDistanceKm(origin, centre);
      if (distanceKm <= radiusKm) cells.push({ centre, areaId, sectorId, distanceKm });
    }
  }
  return cells.sort((first, second) => first.distanceKm - second.distanceKm);
}
