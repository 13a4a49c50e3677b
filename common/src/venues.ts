import { AFRICAN_CITIES } from './venues/africa';
import { ASIAN_CITIES } from './venues/asia';
import type { City, VenueKind } from './venues/city';
import { EUROPEAN_CITIES } from './venues/europe';
import { NORTH_AMERICAN_CITIES } from './venues/northAmerica';
import { OCEANIAN_CITIES } from './venues/oceania';
import { SOUTH_AMERICAN_CITIES } from './venues/southAmerica';

export interface Venue {
  id: string;
  name: string;
  kind: VenueKind;
  lat: number;
  lng: number;
  cityName: string;
  timeZone: string;
}

/** Model-compiled, with approximate coordinates. docs/meetups.md says how to add a campus. */
export const CITIES: City[] = [
  ...AFRICAN_CITIES,
  ...ASIAN_CITIES,
  ...EUROPEAN_CITIES,
  ...NORTH_AMERICAN_CITIES,
  ...OCEANIAN_CITIES,
  ...SOUTH_AMERICAN_CITIES,
];

export const VENUES: Venue[] = CITIES.flatMap((city) =>
  city.venues.map(([kind, name, lat, lng]) => ({
    id: `${city.name}/${name}`,
    name,
    kind,
    lat,
    lng,
    cityName: city.name,
    timeZone: city.timeZone,
  })),
);
