import type { City } from './city';

export const AFRICAN_CITIES: City[] = [
  {
    name: 'Accra',
    countryCode: 'GH',
    timeZone: 'Africa/Accra',
    venues: [
      ['library', 'Balme Library', 5.652, -0.187],
      ['museum', 'National Museum of Ghana', 5.56, -0.206],
      ['square', 'Black Star Square', 5.548, -0.193],
      ['museum', 'Kwame Nkrumah Memorial Park', 5.545, -0.203],
      ['museum', 'W. E. B. Du Bois Centre', 5.582, -0.171],
    ],
  },
  {
    name: 'Addis Ababa',
    countryCode: 'ET',
    timeZone: 'Africa/Addis_Ababa',
    venues: [
      ['library', 'Abrehot Library', 9.03, 38.762],
      ['museum', 'National Museum of Ethiopia', 9.038, 38.762],
      ['museum', 'Ethnological Museum', 9.047, 38.758],
      ['square', 'Meskel Square', 9.01, 38.761],
      ['museum', 'Adwa Victory Memorial', 9.034, 38.752],
    ],
  },
  {
    name: 'Cairo',
    countryCode: 'EG',
    timeZone: 'Africa/Cairo',
    venues: [
      ['museum', 'Egyptian Museum', 30.048, 31.234],
      ['station', 'Ramses Station', 30.063, 31.247],
      ['museum', 'Museum of Islamic Art', 30.045, 31.253],
      ['museum', 'National Museum of Egyptian Civilization', 30.008, 31.248],
      ['library', 'Egyptian National Library', 30.067, 31.227],
    ],
  },
  {
    name: 'Cape Town',
    countryCode: 'ZA',
    timeZone: 'Africa/Johannesburg',
    venues: [
      ['library', 'Cape Town Central Library', -33.926, 18.425],
      ['museum', 'Iziko South African Museum', -33.929, 18.415],
      ['museum', 'Zeitz MOCAA', -33.908, 18.423],
      ['square', 'Greenmarket Square', -33.922, 18.42],
      ['library', 'Rondebosch Library', -33.962, 18.472],
    ],
  },
  {
    name: 'Lagos',
    countryCode: 'NG',
    timeZone: 'Africa/Lagos',
    venues: [
      ['museum', 'Nigerian National Museum', 6.444, 3.403],
      ['square', 'Tafawa Balewa Square', 6.447, 3.401],
      ['square', 'Freedom Park', 6.449, 3.397],
      ['museum', 'Nike Art Gallery', 6.432, 3.482],
      ['station', 'Mobolaji Johnson Station', 6.497, 3.375],
    ],
  },
  {
    name: 'Nairobi',
    countryCode: 'KE',
    timeZone: 'Africa/Nairobi',
    venues: [
      ['museum', 'Nairobi National Museum', -1.274, 36.814],
      ['library', 'McMillan Memorial Library', -1.283, 36.82],
      ['library', 'Maktaba Kuu National Library', -1.293, 36.811],
      ['museum', 'Nairobi Railway Museum', -1.293, 36.822],
      ['museum', 'Kenya National Archives', -1.285, 36.826],
    ],
  },
  {
    name: 'Rabat',
    countryCode: 'MA',
    timeZone: 'Africa/Casablanca',
    venues: [
      ['library', 'Bibliothèque nationale du Royaume du Maroc', 34.008, -6.843],
      ['museum', 'Musée Mohammed VI', 34.014, -6.833],
      ['station', 'Gare de Rabat-Ville', 34.016, -6.836],
      ['station', 'Gare de Rabat-Agdal', 34.002, -6.856],
      ['square', 'Esplanade de la Tour Hassan', 34.024, -6.823],
    ],
  },
];
