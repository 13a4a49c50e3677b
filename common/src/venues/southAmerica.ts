import type { City } from './city';

export const SOUTH_AMERICAN_CITIES: City[] = [
  {
    name: 'Bogotá',
    countryCode: 'CO',
    timeZone: 'America/Bogota',
    venues: [
      ['library', 'Biblioteca Luis Ángel Arango', 4.597, -74.073],
      ['library', 'Biblioteca Virgilio Barco', 4.657, -74.089],
      ['museum', 'Museo del Oro', 4.602, -74.072],
      ['museum', 'Museo Nacional de Colombia', 4.616, -74.069],
      ['square', 'Plaza de Bolívar', 4.598, -74.076],
    ],
  },
  {
    name: 'Buenos Aires',
    countryCode: 'AR',
    timeZone: 'America/Argentina/Buenos_Aires',
    venues: [
      ['library', 'Biblioteca Nacional Mariano Moreno', -34.584, -58.398],
      ['museum', 'MALBA', -34.577, -58.403],
      ['museum', 'Museo Nacional de Bellas Artes', -34.584, -58.393],
      ['square', 'Plaza de Mayo', -34.608, -58.372],
      ['library', 'Biblioteca del Congreso', -34.611, -58.392],
    ],
  },
  {
    name: 'Lima',
    countryCode: 'PE',
    timeZone: 'America/Lima',
    venues: [
      ['library', 'Biblioteca Nacional del Perú', -12.087, -77.005],
      ['museum', 'Museo de Arte de Lima', -12.06, -77.037],
      ['museum', 'Museo Larco', -12.072, -77.071],
      ['square', 'Plaza Mayor de Lima', -12.046, -77.031],
      ['square', 'Parque Kennedy', -12.122, -77.03],
    ],
  },
  {
    name: 'Rio de Janeiro',
    countryCode: 'BR',
    timeZone: 'America/Sao_Paulo',
    venues: [
      ['library', 'Biblioteca Nacional', -22.91, -43.175],
      ['museum', 'Museu do Amanhã', -22.894, -43.18],
      ['museum', 'Centro Cultural Banco do Brasil', -22.901, -43.177],
      ['museum', 'Museu de Arte Moderna', -22.914, -43.172],
      ['square', 'Largo do Machado', -22.931, -43.179],
    ],
  },
  {
    name: 'Santiago',
    countryCode: 'CL',
    timeZone: 'America/Santiago',
    venues: [
      ['library', 'Biblioteca Nacional de Chile', -33.442, -70.646],
      ['library', 'Biblioteca de Santiago', -33.445, -70.679],
      ['museum', 'Museo Nacional de Bellas Artes', -33.435, -70.644],
      ['museum', 'Centro Cultural Gabriela Mistral', -33.439, -70.64],
      ['square', 'Plaza Ñuñoa', -33.455, -70.594],
    ],
  },
  {
    name: 'São Paulo',
    countryCode: 'BR',
    timeZone: 'America/Sao_Paulo',
    venues: [
      ['library', 'Biblioteca Mário de Andrade', -23.547, -46.642],
      ['library', 'Centro Cultural São Paulo', -23.571, -46.64],
      ['museum', 'MASP', -23.561, -46.656],
      ['museum', 'Pinacoteca', -23.534, -46.634],
      ['library', 'Biblioteca Parque Villa-Lobos', -23.546, -46.726],
    ],
  },
];
