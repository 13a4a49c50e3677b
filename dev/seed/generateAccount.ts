import { generatePseudonym } from '@carrel/backend/models/pseudonyms';
import type { NewAccount } from '@carrel/common/api/accounts';
import { AVATAR_COLOURS, AVATAR_EMOJI, AVATAR_SHAPES } from '@carrel/common/entities/avatar';
import { GOAL_FIELDS, GOAL_IDS, GOALS_BY_FIELD } from '@carrel/common/goals';
import type { Random } from './random';

// prettier-ignore
const UNIVERSITY_IDS = ['agh.edu.pl', 'mit.edu', 'usp.br', 'ethz.ch', 'ox.ac.uk', 'unam.mx', 'u-tokyo.ac.jp', 'uct.ac.za', 'iitb.ac.in', 'tum.de', 'ucla.edu', 'harvard.edu'];
const LANGUAGES = ['en', 'es', 'pt', 'pl', 'de', 'fr', 'hi', 'ja', 'ar', 'zh'] as const;

/** Most goals come from one field, and popular choices are more likely, as in a real population. */
export function generateAccount({ nextFloat, pickItem }: Random): NewAccount {
  const role = nextFloat() < 0.7 ? 'student' : pickItem(['mentor', 'mentor', 'professor'] as const);
  const age = role === 'student' ? 16 + nextFloat() * 14 : 28 + nextFloat() * 35;
  const fieldGoals = GOALS_BY_FIELD[pickItem(GOAL_FIELDS.slice(3), 2)];
  const goals = Array.from({ length: pickItem([3, 4, 5]) }, () =>
    nextFloat() < 0.6 ? pickItem(fieldGoals, 1.5) : pickItem(GOAL_IDS, 3),
  );
  return {
    role,
    birthYear: new Date().getUTCFullYear() - Math.floor(age),
    hasHadBirthday: true,
    universityId: pickItem(UNIVERSITY_IDS, 1.5),
    goals: [...new Set(goals)],
    about: '',
    avatar: {
      shape: pickItem(AVATAR_SHAPES),
      colour: pickItem(AVATAR_COLOURS),
      emoji: pickItem(AVATAR_EMOJI),
    },
    pseudonym: generatePseudonym(),
    language: pickItem(LANGUAGES, 3),
    acceptsRules: true,
  };
}
