import type { Position } from '@carrel/common/rules/grid';

// One zoom level at a high resolution (19 m a unit) covers the world in a thousand files.
export const TILE_ZOOM = 5;
export const TILES_PER_SIDE = 2 ** TILE_ZOOM;
export const TILE_EXTENT = 65_536;
/** Relative to dev/public. */
export const TILE_DIRECTORY = 'generated/tiles';

export interface Point {
  x: number;
  y: number;
}

/** `{column}-{row}.json`. Coordinates run from 0 to TILE_EXTENT. */
export interface TileFile {
  seaRings: [x: number, y: number][][];
  places: [name: string, x: number, y: number, population: number][];
}

const MAX_MERCATOR_LATITUDE = 85.05;

/** Web Mercator: the world is a unit square whose origin is its north-west corner. */
export function projectPosition({ lat, lng }: Position): Point {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((clampedLat * Math.PI) / 180)) / (2 * Math.PI),
  };
}
