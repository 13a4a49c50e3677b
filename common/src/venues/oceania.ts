import type { City } from './city';

export const OCEANIAN_CITIES: City[] = [
  {
    name: 'Auckland',
    countryCode: 'NZ',
    timeZone: 'Pacific/Auckland',
    venues: [
      ['library', 'Auckland Central City Library', -36.852, 174.765],
      ['museum', 'Auckland War Memorial Museum', -36.86, 174.778],
      ['museum', 'Auckland Art Gallery', -36.851, 174.766],
      ['square', 'Aotea Square', -36.852, 174.763],
      ['station', 'Waitematā Station', -36.844, 174.768],
    ],
  },
  {
    name: 'Brisbane',
    countryCode: 'AU',
    timeZone: 'Australia/Brisbane',
    venues: [
      ['library', 'State Library of Queensland', -27.471, 153.018],
      ['library', 'Brisbane Square Library', -27.471, 153.023],
      ['museum', 'Queensland Museum', -27.473, 153.018],
      ['square', 'King George Square', -27.468, 153.024],
      ['station', 'Brisbane Central Station', -27.466, 153.026],
    ],
  },
  {
    name: 'Melbourne',
    countryCode: 'AU',
    timeZone: 'Australia/Melbourne',
    venues: [
      ['library', 'State Library Victoria', -37.81, 144.965],
      ['museum', 'Melbourne Museum', -37.803, 144.972],
      ['museum', 'NGV International', -37.823, 144.969],
      ['square', 'Federation Square', -37.818, 144.969],
      ['station', 'Southern Cross Station', -37.818, 144.952],
    ],
  },
  {
    name: 'Sydney',
    countryCode: 'AU',
    timeZone: 'Australia/Sydney',
    venues: [
      ['library', 'State Library of New South Wales', -33.866, 151.213],
      ['museum', 'Australian Museum', -33.874, 151.213],
      ['museum', 'Chau Chak Wing Museum', -33.885, 151.191],
      ['square', 'Martin Place', -33.868, 151.21],
      ['station', 'Sydney Central Station', -33.883, 151.207],
    ],
  },
];
