import { z } from 'zod';
import type { Profile } from '../entities/profile';

type MatchTraits = Pick<Profile, 'role' | 'universityId' | 'language'>;

export const scoreBreakdownSchema = z.object({
  goals: z.number(),
  roles: z.number(),
  university: z.number(),
  language: z.number(),
});

type ScoreBreakdown = z.infer<typeof scoreBreakdownSchema>;

/** Cosine similarity of two embeddings, clamped to the range 0 to 1. */
export function getSimilarity(first: ArrayLike<number>, second: ArrayLike<number>): number {
  let dotProduct = 0;
  let firstSquaredNorm = 0;
  let secondSquaredNorm = 0;
  for (let index = 0; index < first.length; index++) {
    const firstValue = first[index] ?? 0;
    const secondValue = second[index] ?? 0;
    dotProduct += firstValue * secondValue;
    firstSquaredNorm += firstValue * firstValue;
    secondSquaredNorm += secondValue * secondValue;
  }
  if (dotProduct <= 0) return 0;
  return Math.min(1, dotProduct / Math.sqrt(firstSquaredNorm * secondSquaredNorm));
}

export function getScoreBreakdown(
  first: MatchTraits,
  second: MatchTraits,
  similarity: number,
): ScoreBreakdown {
  const areRolesComplementary = (first.role === 'student') !== (second.role === 'student');
  const shareUniversity = first.universityId !== null && first.universityId === second.universityId;
  return {
    goals: Math.round(60 * similarity),
    roles: areRolesComplementary ? 20 : 0,
    university: shareUniversity ? 10 : 0,
    language: first.language === second.language ? 10 : 0,
  };
}

export function getTotalScore({ goals, roles, university, language }: ScoreBreakdown): number {
  return goals + roles + university + language;
}
