import type { AwardCounts, XpReason } from './entities/progress';

/** `id` is also the key of the title, under `achievements` in the locale catalogues. */
export const ACHIEVEMENTS = [
  { id: 'icebreaker', reason: 'firstMessage', threshold: 1 },
  { id: 'networker', reason: 'firstMessage', threshold: 5 },
  { id: 'wellConnected', reason: 'firstMessage', threshold: 25 },
  { id: 'goodListener', reason: 'fiftyMessages', threshold: 1 },
  { id: 'penPal', reason: 'fiftyMessages', threshold: 5 },
  { id: 'storyteller', reason: 'fiftyMessages', threshold: 15 },
  { id: 'unmasked', reason: 'reveal', threshold: 1 },
  { id: 'familiarFace', reason: 'reveal', threshold: 3 },
  { id: 'openBook', reason: 'reveal', threshold: 10 },
  { id: 'firstCall', reason: 'call', threshold: 1 },
  { id: 'speaker', reason: 'call', threshold: 10 },
  { id: 'radioHost', reason: 'call', threshold: 50 },
  { id: 'inPerson', reason: 'meetup', threshold: 1 },
  { id: 'goodCompany', reason: 'meetup', threshold: 3 },
  { id: 'explorer', reason: 'meetup', threshold: 10 },
  { id: 'curiousMind', reason: 'coachSession', threshold: 1 },
  { id: 'wellPrepared', reason: 'coachSession', threshold: 5 },
  { id: 'careerReady', reason: 'coachSession', threshold: 25 },
] as const satisfies { id: string; reason: XpReason; threshold: number }[];

export type Achievement = (typeof ACHIEVEMENTS)[number];

export function isUnlocked({ reason, threshold }: Achievement, counts: AwardCounts): boolean {
  return counts[reason] >= threshold;
}

export function listNewAchievements(before: AwardCounts, after: AwardCounts): Achievement[] {
  return ACHIEVEMENTS.filter(
    (achievement) => isUnlocked(achievement, after) && !isUnlocked(achievement, before),
  );
}
