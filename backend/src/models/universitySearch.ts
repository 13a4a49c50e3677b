import type { SearchResult } from 'minisearch';
import { memoize } from '../utils/memoize';
import { loadUniversitiesById, type UniversityRecord } from './universities';
import { isUniversityWord, splitWords } from './universityNames';

const MAX_RESULT_COUNT = 20;

function getNames(university: UniversityRecord): string[][] {
  return [university.name, ...university.aliases].map(splitWords);
}

function getAcronym(words: string[]): string {
  return words.map((word) => word[0]).join('');
}

/** "University of São Paulo" and "sao paulo" both give "sao paulo". */
function getDistinctiveName(words: string[]): string {
  return words.filter((word) => !isUniversityWord(word)).join(' ');
}

/** Text relevance cannot tell MIT from a college with "MIT" in its name, so exact matches rank first. */
function getExactnessRank(university: UniversityRecord, queryWords: string[]): number {
  const names = getNames(university);
  const query = getDistinctiveName(queryWords);
  const signals = [
    university.domains.some(
      (domain) =>
        domain === queryWords.join('.') || domain.split('.')[0] === query.replaceAll(' ', ''),
    ),
    names.some((words) => getDistinctiveName(words) === query),
    names.some((words) => `${getDistinctiveName(words)} `.startsWith(`${query} `)),
    names.some((words) => words.join(' ') === queryWords.join(' ')) && queryWords.length > 1,
    names.some((words) => getAcronym(words) === query),
  ];
  const signalCount = signals.filter(Boolean).length;
  // The source also lists colleges; the weights rank them below and break ties.
  const isUniversity = names
    .flat()
    .some((word) => isUniversityWord(word) || word.startsWith('institut'));
  const hasAcademicDomain = /\.(edu|ac\.\w\w)$/.test(university.id);
  return signalCount + (isUniversity ? 1.5 : 0) + (hasAcademicDomain ? 0.25 : 0);
}

const loadSearchIndex = memoize(async () => {
  const [{ default: MiniSearch }, universitiesById] = await Promise.all([
    import('minisearch'),
    loadUniversitiesById(),
  ]);
  const index = new MiniSearch<{ id: string; text: string }>({
    fields: ['text'],
    tokenize: splitWords,
    processTerm: (word) => (isUniversityWord(word) ? 'university' : word),
    searchOptions: {
      combineWith: 'AND',
      prefix: true,
      fuzzy: (word) => (word.length > 4 ? 0.2 : false),
    },
  });
  for (const university of universitiesById.values()) {
    const names = getNames(university);
    const text = [...names.flat(), ...names.map(getAcronym), university.id].join(' ');
    index.add({ id: university.id, text });
  }
  return index;
});

/** Equal ranks keep their order of text relevance. */
function takeTopRanked(
  universities: UniversityRecord[],
  getRank: (university: UniversityRecord) => number,
): UniversityRecord[] {
  return universities
    .map((university) => ({ university, rank: getRank(university) }))
    .sort((first, second) => second.rank - first.rank)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ university }) => university);
}

/** Matches a pasted web or e-mail address, at any subdomain. */
function findByAddress(query: string, universities: UniversityRecord[]) {
  const host = /(?:^|@|\/\/)([\w.-]+\.\w+)(?:\/|$)/.exec(query.toLowerCase())?.[1];
  if (!host) return undefined;
  return universities.find(({ domains }) =>
    domains.some((domain) => `.${host}`.endsWith(`.${domain}`)),
  );
}

export async function searchUniversities(query: string): Promise<UniversityRecord[]> {
  const [index, universitiesById] = await Promise.all([loadSearchIndex(), loadUniversitiesById()]);
  const addressMatch = findByAddress(query, [...universitiesById.values()]);
  if (addressMatch) return [addressMatch];
  const queryWords = splitWords(query);
  const toUniversities = (results: SearchResult[]) =>
    results
      .slice(0, 20 * MAX_RESULT_COUNT)
      .flatMap((result) => universitiesById.get(result.id as string) ?? []);

  const fullMatches = toUniversities(index.search(query));
  if (fullMatches.length > 0)
    return takeTopRanked(fullMatches, (university) => getExactnessRank(university, queryWords));

  // People add a city, or type the local form of a name that the source has only in English.
  const partialMatches = toUniversities(
    index.search(getDistinctiveName(queryWords), {
      combineWith: 'OR',
      prefix: false,
      fuzzy: (word) => (word.length > 7 ? 0.3 : false),
    }),
  );
  return takeTopRanked(partialMatches, ({ id }) =>
    Number(queryWords.some((word) => id.startsWith(`${word}.`))),
  );
}
