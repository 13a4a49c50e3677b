import type { InterviewSetup } from '@carrel/common/api/coach';
import {
  MAX_ANSWER_SCORE,
  type AnswerAssessment,
  type CoachTurn,
  type InterviewLevel,
} from '@carrel/common/entities/coachSession';

const QUESTION_BY_LEVEL: Record<InterviewLevel, string> = {
  internship: 'Tell me about something you taught yourself.',
  entry: 'Tell me about a time you acted on difficult feedback.',
  experienced: 'Tell me about a process that you improved.',
  senior: 'Tell me about a hard decision that you made for a team.',
};

const CRITERIA = [
  { name: 'detail', pattern: /^.{120}/s, advice: 'Say more: aim for four or five sentences.' },
  {
    name: 'situation',
    pattern: /\b(when|during|last|while|project)\b/i,
    advice: 'Name one specific situation.',
  },
  {
    name: 'action',
    pattern: /\bI (\w+ed|built|led|made|wrote|ran|taught)\b/i,
    advice: 'Say what you did yourself.',
  },
  {
    name: 'result',
    pattern: /\b(result|so that|which|learn(ed|t))\b/i,
    advice: 'End with the result.',
  },
  { name: 'figures', pattern: /\d/, advice: 'Back it up with a figure.' },
];

export function writeInterviewQuestions(
  { role, level }: InterviewSetup,
  isMinor: boolean,
): string[] {
  return [
    `What draws you to the role of ${role}?`,
    `Describe a ${isMinor ? 'school or club project' : 'piece of work'} that you are proud of.`,
    'How did you handle a disagreement in a team?',
    QUESTION_BY_LEVEL[level],
    `Which skill matters most in the role of ${role}, and when have you shown it?`,
  ];
}

/** Each criterion that the answer meets earns an equal part of the score. */
export function assessAnswer(answer: string): AnswerAssessment {
  const unmetCriteria = CRITERIA.filter(({ pattern }) => !pattern.test(answer));
  return {
    advice:
      unmetCriteria.map(({ advice }) => `- ${advice}`).join('\n') ||
      'You gave a situation, your action and a measurable result.',
    score: Math.round(MAX_ANSWER_SCORE * (1 - unmetCriteria.length / CRITERIA.length)),
  };
}

export function summarizeInterview(turns: CoachTurn[]): string {
  const lines = CRITERIA.map(({ name, pattern }) => {
    const metCount = turns.filter(({ answer }) => pattern.test(answer)).length;
    return `- the ${name} in **${metCount} of ${turns.length}** answers`;
  });
  return ['You gave:', ...lines].join('\n');
}
