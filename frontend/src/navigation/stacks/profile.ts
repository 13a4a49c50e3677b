import { AvatarScreen } from '../../screens/profile/AvatarScreen';
import { BlockedPeopleScreen } from '../../screens/profile/BlockedPeopleScreen';
import { GoalsScreen } from '../../screens/profile/GoalsScreen';
import { IdentityScreen } from '../../screens/profile/IdentityScreen';
import { MentoringScreen } from '../../screens/profile/MentoringScreen';
import { PreferencesScreen } from '../../screens/profile/PreferencesScreen';
import { PreviewScreen } from '../../screens/profile/PreviewScreen';
import { UniversityScreen } from '../../screens/profile/UniversityScreen';
import type { StackDefinition } from '../routes';

export type ProfileRoutes = {
  Avatar: undefined;
  BlockedPeople: undefined;
  Goals: undefined;
  Identity: undefined;
  Mentoring: undefined;
  Preferences: undefined;
  Preview: undefined;
  University: undefined;
};

export const profileStack: StackDefinition<ProfileRoutes> = {
  Avatar: { component: AvatarScreen, path: 'you/avatar' },
  BlockedPeople: { component: BlockedPeopleScreen, path: 'settings/blocked' },
  Goals: { component: GoalsScreen, path: 'you/goals' },
  Identity: { component: IdentityScreen, path: 'you/identity' },
  Mentoring: { component: MentoringScreen, path: 'you/mentoring' },
  Preferences: { component: PreferencesScreen, path: 'settings' },
  Preview: { component: PreviewScreen, path: 'you/preview' },
  University: { component: UniversityScreen, path: 'you/university' },
};
