import { RADIUS_OPTIONS_KM } from '@carrel/common/api/map';
import type { Position } from '@carrel/common/rules/grid';
import { useAppearance } from '@carrel/frontend/src/contexts/AppearanceContext';
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { getKilometreLength, isInView, toViewPoint, type Camera, type Size } from './camera';
import { useMapColours } from './mapColours';
import { MapLabels } from './MapLabels';
import { projectPosition, type Point } from './tiles';
import { useTiles, type Place } from './useTiles';

const MAX_PLACE_COUNT = 250;
const PEOPLE_PER_SQUARE_KM = 5000;
const MIN_TOWN_RADIUS_KM = 0.4;
const MIN_GRID_SPACING_PIXELS = 40;

interface BaseMapProps extends Size {
  camera: Camera;
  ownPosition: Position;
  radiusKm: number;
}

/** The data has no outlines of towns, so each is a disc whose area follows its population. */
function getTownRadiusKm({ population }: Place): number {
  return Math.max(MIN_TOWN_RADIUS_KM, Math.sqrt(population / PEOPLE_PER_SQUARE_KM / Math.PI));
}

/** One bit for each edge of the view that `point` lies beyond. */
function getOutcode({ x, y }: Point, { width, height }: Size): number {
  return (
    (x < -width / 2 ? 1 : 0) |
    (x > width / 2 ? 2 : 0) |
    (y < -height / 2 ? 4 : 0) |
    (y > height / 2 ? 8 : 0)
  );
}

/** Omits each point that lies in the same off-screen region as both of its neighbours. */
function buildRingPath(ring: Point[], size: Size): string {
  const outcodes = ring.map((point) => getOutcode(point, size));
  const points = ring.filter((_, index) => {
    const outcode = outcodes[index];
    return outcode === 0 || outcode !== outcodes[index - 1] || outcode !== outcodes[index + 1];
  });
  if (points.length < 3) return '';
  return `M${points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}Z`;
}

/** Lines fixed to the world, which show movement where there is no coast or town. */
function buildGridPath(camera: Camera, { width, height }: Size): string {
  const spacing = camera.scale / 2 ** Math.floor(Math.log2(camera.scale / MIN_GRID_SPACING_PIXELS));
  function listOffsets(centre: number, length: number): number[] {
    const halfCount = Math.ceil(length / 2 / spacing) + 1;
    const shift = (centre * camera.scale) % spacing;
    return Array.from(
      { length: 2 * halfCount },
      (_, index) => (index - halfCount) * spacing - shift,
    );
  }
  return [
    ...listOffsets(camera.x, width).map((x) => `M${x},${-height / 2}v${height}`),
    ...listOffsets(camera.y, height).map((y) => `M${-width / 2},${y}h${width}`),
  ].join('');
}

/** Towns, seas, distance rings and labels, drawn around the origin. */
export const BaseMap = memo(function BaseMap(props: BaseMapProps) {
  const { camera, ownPosition, radiusKm, width, height } = props;
  const size = { width, height };
  const { palette } = useAppearance();
  const colours = useMapColours();
  const tiles = useTiles(camera, size);
  const pixelsPerKm = getKilometreLength(camera) * camera.scale;
  const ownPoint = toViewPoint(camera, projectPosition(ownPosition));
  const places = tiles
    .flatMap((tile) => tile.places)
    .filter((place) => isInView(place, size, getTownRadiusKm(place) * pixelsPerKm))
    .sort((first, second) => second.population - first.population)
    .slice(0, MAX_PLACE_COUNT);

  return (
    <Svg {...size} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      {places.map((place, index) => (
        <Circle
          key={index}
          cx={place.x}
          cy={place.y}
          r={getTownRadiusKm(place) * pixelsPerKm}
          fill={colours.town}
        />
      ))}
      <Path d={buildGridPath(camera, size)} stroke={colours.grid} />
      {tiles.map(({ id, seaRings }) => (
        <Path
          key={id}
          d={seaRings.map((ring) => buildRingPath(ring, size)).join('')}
          fill={colours.sea}
          fillRule="evenodd"
        />
      ))}
      {RADIUS_OPTIONS_KM.map((ringKm) => (
        <Circle
          key={ringKm}
          cx={ownPoint.x}
          cy={ownPoint.y}
          r={ringKm * pixelsPerKm}
          fill={palette.accent}
          fillOpacity={ringKm === radiusKm ? 0.05 : 0}
          stroke={palette.accent}
          strokeOpacity={ringKm === radiusKm ? 0.7 : 0.25}
        />
      ))}
      <MapLabels camera={camera} size={size} places={places} />
    </Svg>
  );
});
