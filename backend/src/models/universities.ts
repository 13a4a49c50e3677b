import type { University } from '@carrel/common/api/universities';
import { memoize } from '../utils/memoize';

export interface UniversityRecord extends University {
  aliases: string[];
  domains: string[];
}

export const loadUniversitiesById = memoize(async () => {
  const { default: universities } = await import('../../generated/universities.json', {
    with: { type: 'json' },
  });
  return new Map(universities.map((university) => [university.id, university]));
});

export async function findUniversity(universityId: string): Promise<UniversityRecord | undefined> {
  return (await loadUniversitiesById()).get(universityId);
}
