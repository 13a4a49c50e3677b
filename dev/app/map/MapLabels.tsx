import { VENUES } from '@carrel/common/venues';
import { useAppearance } from '@carrel/frontend/src/contexts/AppearanceContext';
import { TYPOGRAPHY } from '@carrel/frontend/src/utils/theme';
import { Circle, G, Text } from 'react-native-svg';
import { getKilometreLength, isInView, toViewPoint, type Camera, type Size } from './camera';
import { useMapColours } from './mapColours';
import { projectPosition, type Point } from './tiles';
import type { Place } from './useTiles';

const MIN_CITY_POPULATION = 100_000;
const MIN_PIXELS_PER_KM_FOR_VENUES = 25;
const CHARACTER_WIDTH_PIXELS = 7;
const LABEL_SPACING_PIXELS = 36;

const LABEL_STYLES = {
  city: { font: TYPOGRAPHY.detailBold, tone: 'text' },
  town: { font: TYPOGRAPHY.caption, tone: 'muted' },
  venue: { font: TYPOGRAPHY.caption, tone: 'success' },
} as const;

interface Label extends Point {
  name: string;
  kind: keyof typeof LABEL_STYLES;
}

function areOverlapping(first: Label, second: Label): boolean {
  const halfWidths = ((first.name.length + second.name.length) * CHARACTER_WIDTH_PIXELS) / 2;
  return (
    Math.abs(first.x - second.x) < halfWidths + LABEL_SPACING_PIXELS &&
    Math.abs(first.y - second.y) < LABEL_SPACING_PIXELS
  );
}

function listVenueLabels(camera: Camera): Label[] {
  if (getKilometreLength(camera) * camera.scale < MIN_PIXELS_PER_KM_FOR_VENUES) return [];
  return VENUES.map((venue) => ({
    ...toViewPoint(camera, projectPosition(venue)),
    name: venue.name,
    kind: 'venue',
  }));
}

interface MapLabelsProps {
  camera: Camera;
  size: Size;
  /** Largest first. */
  places: Place[];
}

/** Where labels would overlap, a city wins over a venue, and a venue over a town. */
function selectLabels({ camera, size, places }: MapLabelsProps): Label[] {
  const cities = places.filter((place) => place.population >= MIN_CITY_POPULATION);
  const candidates = [
    ...cities.map((place): Label => ({ ...place, kind: 'city' })),
    ...listVenueLabels(camera),
    ...places.slice(cities.length).map((place): Label => ({ ...place, kind: 'town' })),
  ];
  const labels: Label[] = [];
  for (const candidate of candidates) {
    if (isInView(candidate, size) && !labels.some((label) => areOverlapping(label, candidate)))
      labels.push(candidate);
  }
  return labels;
}

export function MapLabels(props: MapLabelsProps) {
  const { palette } = useAppearance();
  const haloColour = useMapColours().town;
  return selectLabels(props).map(({ name, kind, x, y }) => {
    const { font, tone } = LABEL_STYLES[kind];
    const textProps = { x, y: y - 7, fontFamily: font.fontFamily, fontSize: font.fontSize };
    return (
      <G key={`${x},${y}`} textAnchor="middle">
        {kind === 'venue' && <Circle cx={x} cy={y} r={3.5} fill={palette[tone]} />}
        <Text {...textProps} stroke={haloColour} strokeWidth={3} strokeLinejoin="round">
          {name}
        </Text>
        <Text {...textProps} fill={palette[tone]}>
          {name}
        </Text>
      </G>
    );
  });
}
