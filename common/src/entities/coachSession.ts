import { z } from 'zod';

export const COACH_KINDS = ['resume', 'interview', 'explore'] as const;
export const INTERVIEW_LEVELS = ['internship', 'entry', 'experienced', 'senior'] as const;

export const INTERVIEW_QUESTION_COUNT = 5;
export const MAX_ANSWER_SCORE = 10;
export const MAX_SESSION_SCORE = 100;
/** Keeps an Explore session far below Firestore's document size limit. */
export const MAX_TURN_COUNT = 30;

export type CoachKind = (typeof COACH_KINDS)[number];
export type InterviewLevel = (typeof INTERVIEW_LEVELS)[number];

export const modelTextSchema = z.string().trim().min(1);

// The score comes last, so that the model has written its reasons before it chooses one.
export const resumeReviewSchema = z.object({
  sections: z
    .array(z.object({ title: modelTextSchema, feedback: modelTextSchema }))
    .min(2)
    .max(6),
  rewrites: z.array(z.object({ original: modelTextSchema, improved: modelTextSchema })).max(5),
  summary: modelTextSchema,
  score: z.int().min(0).max(MAX_SESSION_SCORE),
});

export const answerAssessmentSchema = z.object({
  advice: modelTextSchema,
  score: z.int().min(0).max(MAX_ANSWER_SCORE),
});

export type ResumeReview = z.infer<typeof resumeReviewSchema>;
export type AnswerAssessment = z.infer<typeof answerAssessmentSchema>;

export interface CoachTurn {
  question: string;
  answer: string;
}

export type InterviewTurn = CoachTurn & AnswerAssessment;

interface Session<Kind extends CoachKind, Output> {
  id: string;
  userId: string;
  kind: Kind;
  /** The redacted résumé, the role of the interview, or the first Explore question. */
  input: string;
  output: Output;
  /** Null for Explore and for an unfinished interview. */
  score: number | null;
  modelLabel: string | null;
  createdAt: Date;
}

export type ResumeSession = Session<'resume', Omit<ResumeReview, 'score'> & { job: string }>;

export type InterviewSession = Session<
  'interview',
  { level: InterviewLevel; questions: string[]; turns: InterviewTurn[]; summary: string | null }
>;

export type ExploreSession = Session<'explore', { turns: CoachTurn[] }>;

/** `coachSessions/{id}`: read by its owner, written by the server. */
export type CoachSession = ResumeSession | InterviewSession | ExploreSession;
