import type { ResumeInput } from '@carrel/common/api/coach';
import { MAX_SESSION_SCORE, type ResumeReview } from '@carrel/common/entities/coachSession';
import { findKeywords } from './findKeywords';

const EXPECTED_HEADINGS = ['education', 'experience', 'skills'];
const BULLET = /^[-*•–]\s*/;
const WEAK_OPENING =
  /^(was )?(responsible for|worked on|helped( with)?|assisted( with| in)?|involved in)\s+/i;

interface Check {
  title: string;
  /** From 0 to 1. */
  rating: number;
  feedback: string;
}

const hasFigure = (line: string) => /\d/.test(line);

function checkBullets(
  title: string,
  bullets: string[],
  criterion: string,
  isMet: (bullet: string) => boolean,
): Check {
  const metCount = bullets.filter(isMet).length;
  const feedback =
    bullets.length === 0
      ? `Add bullet points that ${criterion}.`
      : `**${metCount} of ${bullets.length}** bullet points ${criterion}.`;
  return { title, rating: metCount / Math.max(1, bullets.length), feedback };
}

function checkKeywords(title: string, text: string, expectedWords: string[]): Check {
  const actualWords = new Set(findKeywords(text));
  const foundWords = expectedWords.filter((word) => actualWords.has(word));
  const missingWords = expectedWords.filter((word) => !actualWords.has(word));
  const formatWords = (words: string[]) => words.slice(0, 8).join(', ') || 'none';
  return {
    title,
    rating: foundWords.length / expectedWords.length,
    feedback: `- Found: ${formatWords(foundWords)}\n- Missing: ${formatWords(missingWords)}`,
  };
}

function rewriteBullet(bullet: string): string {
  const action = bullet.replace(WEAK_OPENING, 'Delivered ');
  return hasFigure(action) ? action : `${action.replace(/\.$/, '')}, improving [result] by [X]%`;
}

/** Counts figures, weak openings, headings and the job's keywords. */
export function reviewResume({ text, job }: ResumeInput): ResumeReview {
  const bullets = text
    .split('\n')
    .filter((line) => BULLET.test(line))
    .map((line) => line.replace(BULLET, ''));
  const jobKeywords = findKeywords(job);
  const checks = [
    checkBullets('Impact', bullets, 'show a result with a figure', hasFigure),
    checkBullets(
      'Wording',
      bullets,
      'start with what you did',
      (bullet) => !WEAK_OPENING.test(bullet),
    ),
    checkKeywords('Structure', text, EXPECTED_HEADINGS),
    ...(jobKeywords.length > 0 ? [checkKeywords('Fit with the job', text, jobKeywords)] : []),
  ];
  const weakest = checks.reduce((lowest, check) => (check.rating < lowest.rating ? check : lowest));
  const meanRating = checks.reduce((sum, { rating }) => sum + rating, 0) / checks.length;
  return {
    sections: checks.map(({ title, feedback }) => ({ title, feedback })),
    rewrites: bullets
      .map((original) => ({ original, improved: rewriteBullet(original) }))
      .filter(({ original, improved }) => original !== improved)
      .slice(0, 3),
    summary:
      weakest.rating === 1
        ? 'Your résumé passes every check.'
        : `Start with **${weakest.title}**, where you can gain the most.`,
    score: Math.round(meanRating * MAX_SESSION_SCORE),
  };
}
