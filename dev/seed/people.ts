import type { NewAccount } from '@carrel/common/api/accounts';
import { generateAccount } from './generateAccount';
import { createRandom } from './random';

export const SEED_PASSWORD = 'carrel-dev';

const GENERATED_PERSON_COUNT = 50;
const CURRENT_YEAR = new Date().getUTCFullYear();
// prettier-ignore
const FIRST_NAMES = ['Amara', 'Bartek', 'Chiara', 'Daniel', 'Elif', 'Farid', 'Grace', 'Haruto', 'Inês', 'Jonas', 'Kavya', 'Luis', 'Mei', 'Noor', 'Oskar', 'Priya'];
// prettier-ignore
const LAST_NAMES = ['Okafor', 'Nowak', 'Rossi', 'Levi', 'Demir', 'Haddad', 'Mensah', 'Sato', 'Costa', 'Berg', 'Rao', 'Vargas', 'Chen'];
const ABOUT_TEXTS = [
  'I learn best by explaining things to someone else.',
  'Early riser, usually in the library before nine.',
  'Changed direction once already and happy to talk about it.',
  'Looking for honest feedback, and glad to give it.',
  'First in my family to go to university.',
  '',
];

export interface SeedPerson {
  userId: string;
  email: string;
  realName: string;
  account: NewAccount;
  /** Simulated people answer by themselves; the others are logins for developers. */
  isSimulated: boolean;
  isVerified: boolean;
}

const ADULT_STUDENT = { role: 'student', birthYear: CURRENT_YEAR - 22 } as const;
const MENTOR = { role: 'mentor', birthYear: CURRENT_YEAR - 35 } as const;
const PROFESSOR = { role: 'professor', birthYear: CURRENT_YEAR - 50 } as const;

const LOGINS = {
  student: {
    ...ADULT_STUDENT,
    goals: ['machine-learning', 'algorithms', 'internships', 'study-partner'],
  },
  mentor: { ...MENTOR, goals: ['networking', 'web-development', 'internships'] },
  professor: { ...PROFESSOR, goals: ['machine-learning', 'undergraduate-research'] },
  minor: {
    role: 'student',
    birthYear: CURRENT_YEAR - 15,
    universityId: null,
    goals: ['learning-to-code', 'study-partner', 'algorithms'],
  },
  moderator: { ...MENTOR, goals: ['ethics', 'teaching'] },
} satisfies Record<string, Partial<NewAccount>>;

/** The simulated people with whom the `student` login has a connection from the start. */
const PARTNERS = {
  'unrevealed-peer': { ...ADULT_STUDENT, goals: ['algorithms', 'study-partner'] },
  'revealed-mentor': { ...MENTOR, goals: ['machine-learning', 'internships'] },
  'spanish-peer': { ...ADULT_STUDENT, language: 'es', goals: ['machine-learning', 'english'] },
  'requesting-peer': { ...ADULT_STUDENT, goals: ['study-partner', 'machine-learning'] },
} satisfies Record<string, Partial<NewAccount>>;

const random = createRandom(2027);

function buildPerson(userId: string, overrides?: Partial<NewAccount>): SeedPerson {
  const namedDefaults = overrides && ({ language: 'en', universityId: 'agh.edu.pl' } as const);
  return {
    userId,
    email: `${userId}@carrel.example`,
    realName: `${random.pickItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}`,
    account: {
      ...generateAccount(random),
      about: random.pickItem(ABOUT_TEXTS),
      ...namedDefaults,
      ...overrides,
    },
    isSimulated: !(userId in LOGINS),
    isVerified: overrides ? userId !== 'mentor' : random.nextFloat() < 0.7,
  };
}

export const SEED_PEOPLE: SeedPerson[] = [
  ...Object.entries({ ...LOGINS, ...PARTNERS }).map(([userId, overrides]) =>
    buildPerson(userId, overrides),
  ),
  ...Array.from({ length: GENERATED_PERSON_COUNT }, (_, index) =>
    buildPerson(`person-${index + 1}`),
  ),
];
