import { searchUniversities } from '@carrel/backend/models/universitySearch';
import { expect, test } from 'vitest';

test.each([
  ['mit', 'mit.edu'],
  ['sao paulo', 'usp.br'],
  ['eth zurich', 'ethz.ch'],
  ['agh', 'agh.edu.pl'],
  ['UNAM', 'unam.mx'],
  ['oxford', 'ox.ac.uk'],
  ['University of Cambridge', 'cam.ac.uk'],
  ['uniwersytet lodzki', 'unilodz.eu'],
  ['harvard univ', 'harvard.edu'],
  ['uct.ac.za', 'uct.ac.za'],
  ['massachusets institute', 'mit.edu'],
])('%j finds %s first', async (query, expectedDomain) => {
  const [university] = await searchUniversities(query);
  expect(university.domains).toContain(expectedDomain);
});

test('punctuation alone finds nothing', async () => {
  expect(await searchUniversities('*(')).toEqual([]);
});
