import type { Point } from './tiles';

/** The world point at the centre of the view, and the world's width in pixels. */
export interface Camera extends Point {
  scale: number;
}

export interface Size {
  width: number;
  height: number;
}

// The usual web map zoom levels 8 and 17.
const MIN_SCALE = 256 * 2 ** 8;
const MAX_SCALE = 256 * 2 ** 17;
const EQUATOR_LENGTH_KM = 40_030;

export const VIEW_CENTRE: Point = { x: 0, y: 0 };

function clampScale(scale: number): number {
  return Math.max(MIN_SCALE, Math.min(MAX_SCALE, scale));
}

/** The shorter way round the world, so that a view can span the date line. */
function getOffsetX(fromX: number, toX: number): number {
  return toX - fromX - Math.round(toX - fromX);
}

/** Converts a world point to pixels from the centre of the view. */
export function toViewPoint(camera: Camera, point: Point): Point {
  return {
    x: getOffsetX(camera.x, point.x) * camera.scale,
    y: (point.y - camera.y) * camera.scale,
  };
}

export function isInView({ x, y }: Point, { width, height }: Size, margin = 0): boolean {
  return Math.abs(x) <= width / 2 + margin && Math.abs(y) <= height / 2 + margin;
}

/** The length of one kilometre at `point`, in world units. */
export function getKilometreLength(point: Point): number {
  return Math.cosh(Math.PI * (1 - 2 * point.y)) / EQUATOR_LENGTH_KM;
}

/** Zooms by `factor` and moves what was at the view point `from` to the view point `to`. */
export function moveCamera(camera: Camera, factor: number, from: Point, to = from): Camera {
  const scale = clampScale(camera.scale * factor);
  return {
    x: camera.x + from.x / camera.scale - to.x / scale,
    y: Math.max(0, Math.min(1, camera.y + from.y / camera.scale - to.y / scale)),
    scale,
  };
}

export function frameCircle(centre: Point, radiusKm: number, { width, height }: Size): Camera {
  const diameter = 2 * radiusKm * getKilometreLength(centre);
  return { ...centre, scale: clampScale(Math.min(width, height) / diameter) };
}

export function framePoints(camera: Camera, points: Point[], { width, height }: Size): Camera {
  const xValues = points.map((point) => camera.x + getOffsetX(camera.x, point.x));
  const yValues = points.map((point) => point.y);
  const [west, east] = [Math.min(...xValues), Math.max(...xValues)];
  const [north, south] = [Math.min(...yValues), Math.max(...yValues)];
  return {
    x: (west + east) / 2,
    y: (north + south) / 2,
    scale: clampScale(Math.min(width / (east - west), height / (south - north))),
  };
}

/** The camera at `progress`, from 0 to 1, on the way between two cameras. */
export function interpolateCamera(from: Camera, to: Camera, progress: number): Camera {
  return {
    x: from.x + getOffsetX(from.x, to.x) * progress,
    y: from.y + (to.y - from.y) * progress,
    scale: 1 / ((1 - progress) / from.scale + progress / to.scale),
  };
}
