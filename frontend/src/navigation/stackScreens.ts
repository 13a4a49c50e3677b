import type { StackDefinition, StackRoutes } from './routes';
import { chatStack } from './stacks/chat';
import { coachStack } from './stacks/coach';
import { meetupStack } from './stacks/meetup';
import { moderationStack } from './stacks/moderation';
import { officeHoursStack } from './stacks/officeHours';
import { openingStack } from './stacks/openings';
import { profileStack } from './stacks/profile';
import { progressStack } from './stacks/progress';

/** The areas share one navigator above the tabs, so that any screen or notice can open any other. */
export const STACK_SCREENS: StackDefinition<StackRoutes> = {
  ...chatStack,
  ...coachStack,
  ...meetupStack,
  ...moderationStack,
  ...officeHoursStack,
  ...openingStack,
  ...profileStack,
  ...progressStack,
};
