import { loadUniversitiesById } from '@carrel/backend/models/universities';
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
  ['toronto', 'utoronto.ca'],
  ['AGH Kraków', 'agh.edu.pl'],
  ['Uniwersytet Jagielloński', 'uj.edu.pl'],
  ['Universität Zürich', 'uzh.ch'],
  ['delhi university', 'du.ac.in'],
  ['buet', 'buet.ac.bd'],
  ['TU München', 'tum.de'],
  ['https://www.agh.edu.pl/en/', 'agh.edu.pl'],
  ['jan.kowalski@student.uj.edu.pl', 'uj.edu.pl'],
  ['massachusets institute', 'mit.edu'],
  ['imperial', 'imperial.ac.uk'],
  ['sciences po', 'sciencespo.fr'],
  ['dartmouth', 'dartmouth.edu'],
  ['boston university', 'bu.edu'],
  ['erasmus rotterdam', 'eur.nl'],
  ['salamanca', 'usal.es'],
  ['tsukuba', 'tsukuba.ac.jp'],
])('%j finds %s first', async (query, expectedDomain) => {
  const [university] = await searchUniversities(query);
  expect(university.domains).toContain(expectedDomain);
});

async function findIdByDomain(domain: string) {
  const universities = [...(await loadUniversitiesById()).values()];
  return universities.find(({ domains }) => domains.includes(domain))?.id;
}

test.each([
  ['worc.ox.ac.uk', 'ox.ac.uk'],
  ['fi.uba.ar', 'uba.ar'],
  ['ohio-state.edu', 'osu.edu'],
  ['cuhk.hk', 'cuhk.edu.hk'],
  ['mu.oz.au', 'unimelb.edu.au'],
])('%s is merged into %s', async (domain, expectedId) => {
  expect(await findIdByDomain(domain)).toBe(expectedId);
});

test.each([
  ['mit.edu', 'mit.edu.au'],
  ['up.wroc.pl', 'up.poznan.pl'],
  ['kul.pl', 'umcs.pl'],
])('%s and %s are different universities', async (firstDomain, secondDomain) => {
  expect(await findIdByDomain(firstDomain)).not.toBe(await findIdByDomain(secondDomain));
});

test.each(['lmusd.org', 'spzoi151.pl', 'judd.kent.sch.uk', 'siegtal-gymnasium.de'])(
  'the school %s is not listed',
  async (domain) => {
    expect(await findIdByDomain(domain)).toBeUndefined();
  },
);

test.each(['lse.ac.uk', 'juilliard.edu', 'sgh.waw.pl', 'cbs.dk', 'sch.ac.kr'])(
  '%s is listed, although its name or domain suggests a school',
  async (domain) => {
    expect(await findIdByDomain(domain)).toBeDefined();
  },
);

test('punctuation alone finds nothing', async () => {
  expect(await searchUniversities('*(')).toEqual([]);
});
