import { InterviewScreen } from '../../screens/coach/InterviewScreen';
import { ResumeReviewScreen } from '../../screens/coach/ResumeReviewScreen';
import type { StackDefinition } from '../routes';

export type CoachRoutes = {
  ResumeReview: { sessionId: string };
  Interview: { sessionId: string };
};

export const coachStack: StackDefinition<CoachRoutes> = {
  ResumeReview: { component: ResumeReviewScreen, path: 'coach/resume/:sessionId' },
  Interview: { component: InterviewScreen, path: 'coach/interview/:sessionId' },
};
