import { foldForSearch } from '@carrel/common/text';
import { memoize } from '../utils/memoize';
import { loadUniversitiesById, type UniversityRecord } from './universities';

const MAX_RESULT_COUNT = 20;
const STOP_WORDS = new Set([
  'of',
  'the',
  'and',
  'at',
  'in',
  'de',
  'do',
  'da',
  'di',
  'du',
  'la',
  'der',
  'fur',
]);
const UNIVERSITY_WORD = /^uni[vw]er[sz]/;

function splitWords(text: string): string[] {
  return foldForSearch(text)
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter((word) => word && !STOP_WORDS.has(word));
}

function getNames(university: UniversityRecord): string[][] {
  return [university.name, ...university.aliases].map(splitWords);
}

function getAcronym(words: string[]): string {
  return words.map((word) => word[0]).join('');
}

/** "University of São Paulo" and "sao paulo" both give "sao paulo". */
function getDistinctiveName(words: string[]): string {
  return words.filter((word) => !UNIVERSITY_WORD.test(word)).join(' ');
}

/** Text relevance cannot tell MIT from a college with "MIT" in its name, so exact matches rank first. */
function getExactnessRank(university: UniversityRecord, queryWords: string[]): number {
  const names = getNames(university);
  const query = getDistinctiveName(queryWords);
  const signals = [
    university.domains.some(
      (domain) => domain === queryWords.join('.') || domain.split('.')[0] === query,
    ),
    names.some((words) => getDistinctiveName(words) === query),
    names.some((words) => words.join(' ') === queryWords.join(' ')) && queryWords.length > 1,
    names.some((words) => getAcronym(words) === query),
  ];
  const signalCount = signals.filter(Boolean).length;
  // The source also lists schools and colleges; the weights rank them below and break ties.
  const isUniversity = names
    .flat()
    .some((word) => UNIVERSITY_WORD.test(word) || word === 'institute');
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

export async function searchUniversities(query: string): Promise<UniversityRecord[]> {
  const [index, universitiesById] = await Promise.all([loadSearchIndex(), loadUniversitiesById()]);
  const queryWords = splitWords(query);
  return index
    .search(query)
    .slice(0, 20 * MAX_RESULT_COUNT)
    .flatMap((result) => universitiesById.get(result.id as string) ?? [])
    .map((university) => ({ university, rank: getExactnessRank(university, queryWords) }))
    .sort((first, second) => second.rank - first.rank)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ university }) => university);
}
