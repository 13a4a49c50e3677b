import type { InterviewSetup, ResumeInput } from '@carrel/common/api/coach';
import type {
  AnswerAssessment,
  CoachTurn,
  ResumeReview,
} from '@carrel/common/entities/coachSession';
import type { MemberRole } from '@carrel/common/entities/user';
import type { GoalId } from '@carrel/common/goals';
import type { Language } from '@carrel/common/languages';

/** All that the coach knows of a person. It has no free text, so it may enter a system prompt. */
export interface CoachProfile {
  language: Language;
  isMinor: boolean;
  role: MemberRole;
  goals: GoalId[];
}

export interface ExploreInput {
  previousTurns: CoachTurn[];
  question: string;
}

/** The AI model. Every method rejects with ApiError `model_unavailable` when the model fails. */
export interface AiModel {
  /** Displayed beside everything that the model writes; null displays nothing. */
  label: string | null;
  /** Embeddings are comparable only when they come from the same model. */
  embeddingModelName: string;
  embedText(text: string): Promise<number[]>;
  /** Returns one entry per text, in order: null where the model gave no usable translation. */
  translateTexts(texts: string[], language: Language): Promise<(string | null)[]>;
  reviewResume(person: CoachProfile, resume: ResumeInput): Promise<ResumeReview>;
  writeInterviewQuestions(person: CoachProfile, setup: InterviewSetup): Promise<string[]>;
  assessAnswer(
    person: CoachProfile,
    setup: InterviewSetup,
    turn: CoachTurn,
  ): Promise<AnswerAssessment>;
  summarizeInterview(
    person: CoachProfile,
    setup: InterviewSetup,
    turns: CoachTurn[],
  ): Promise<string>;
  /** Passes each piece of the answer to `onDelta` as it is written, and returns the whole answer. */
  streamAdvice(
    person: CoachProfile,
    input: ExploreInput,
    onDelta: (delta: string) => void,
  ): Promise<string>;
}
