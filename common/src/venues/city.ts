export type VenueKind = 'library' | 'museum' | 'station' | 'square';

export interface City {
  name: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** An IANA name. Meetup hours are judged in this zone. */
  timeZone: string;
  venues: [kind: VenueKind, name: string, lat: number, lng: number][];
}
