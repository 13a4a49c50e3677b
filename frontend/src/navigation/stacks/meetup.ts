import { MeetupScreen } from '../../screens/meetup/MeetupScreen';
import { PlannerScreen } from '../../screens/meetup/PlannerScreen';
import type { StackDefinition } from '../routes';

export type MeetupRoutes = {
  Meetup: { connectionId: string };
  MeetupPlanner: { connectionId: string };
};

export const meetupStack: StackDefinition<MeetupRoutes> = {
  Meetup: { component: MeetupScreen, path: 'meetup/:connectionId' },
  MeetupPlanner: { component: PlannerScreen, path: 'plan-meetup/:connectionId' },
};
