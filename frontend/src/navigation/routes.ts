import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { ChatRoutes } from './stacks/chat';
import type { CoachRoutes } from './stacks/coach';
import type { MeetupRoutes } from './stacks/meetup';
import type { ModerationRoutes } from './stacks/moderation';
import type { OfficeHoursRoutes } from './stacks/officeHours';
import type { OpeningRoutes } from './stacks/openings';
import type { ProfileRoutes } from './stacks/profile';
import type { ProgressRoutes } from './stacks/progress';

export type AuthRoutes = {
  Landing: undefined;
  Credentials: { mode: 'signIn' | 'signUp' };
  ForgotPassword: { email: string };
};

export type TabRoutes = {
  Matches: { section?: 'people' | 'openings' } | undefined;
  Chats: undefined;
  Map: undefined;
  Coach: undefined;
  You: undefined;
};

export type StackRoutes = ChatRoutes &
  CoachRoutes &
  MeetupRoutes &
  ModerationRoutes &
  OfficeHoursRoutes &
  OpeningRoutes &
  ProfileRoutes &
  ProgressRoutes;

export type AppRoutes = StackRoutes & { Tabs: NavigatorScreenParams<TabRoutes> };

/** One area's screens by route name. `path` is the deep link. */
export type StackDefinition<Routes> = Record<
  keyof Routes,
  { component: ComponentType; path: string }
>;
