import { getApplicationId, getApplications } from '@carrel/backend/models/applications';
import { readQuery } from '@carrel/backend/models/database';
import { getOpenings, isOpeningOpen } from '@carrel/backend/models/openings';
import {
  acceptApplicationEndpoint,
  postOpeningEndpoint,
  submitApplicationEndpoint,
  type NewOpening,
} from '@carrel/common/api/openings';
import { DAY_MS } from '@carrel/common/duration';
import type { PersonClient } from '../personClient';
import { respondToChanges, type Scenario } from '../scenario';

type SampleOpening = Omit<NewOpening, 'deadline'>;

const DEVELOPER_OPENING: SampleOpening = {
  title: 'Small language models that run on a phone',
  description:
    'We measure how far a model can shrink before its answers suffer. You would run experiments and help write them up. About six hours a week, remote; some Python is enough.',
  goals: ['machine-learning', 'natural-language-processing', 'undergraduate-research'],
  seatCount: 2,
  questions: ['Why does this project interest you?', 'What have you built or studied so far?'],
};

const SIMULATED_OPENINGS: SampleOpening[] = [
  {
    title: 'Counting birds by their song',
    description:
      'Forty microphones have recorded a wetland for three years. Help us train a classifier that tells the species apart, and find out which of them are leaving.',
    goals: ['machine-learning', 'algorithms', 'ecology'],
    seatCount: 3,
    questions: ['Why does this project interest you?'],
  },
  {
    title: 'A first research project: faster school bus routes',
    description:
      'Made for beginners, including pupils. We meet online once a week, learn a routing algorithm together and try it on open timetable data.',
    goals: ['learning-to-code', 'algorithms', 'optimisation'],
    seatCount: 5,
    questions: ['What would you like to learn?', 'Which puzzle did you last enjoy solving?'],
  },
  {
    title: "Reading merchants' letters from the 1700s",
    description:
      'Transcribe and map a newly scanned archive of trade letters. We teach you to read the handwriting, and every contributor is credited in the edition.',
    goals: ['history', 'data-visualisation', 'research-methods'],
    seatCount: 2,
    questions: [],
  },
];

/** One list per simulated applicant, with one answer per question. */
const ANSWER_LISTS = [
  [
    'I want to find out whether research suits me before I apply for a PhD.',
    'I reproduced a paper for a course and found an error in its evaluation.',
    'I can give it two afternoons a week.',
  ],
  [
    'My town has poor internet, so tools that work offline matter to me.',
    'A flashcard app that my whole class now uses.',
    'Evenings and weekends suit me best.',
  ],
  [
    'I like careful measurement, and I have never had the chance to do it in a team.',
    'Two statistics courses and a weather station on our balcony.',
    'I could start next week.',
  ],
];

function postOpening(professor: PersonClient, opening: SampleOpening, durationDays: number) {
  const deadline = new Date(Date.now() + durationDays * DAY_MS).setHours(23, 59, 59, 0);
  return professor.call(postOpeningEndpoint, { ...opening, deadline });
}

async function submitApplications(people: PersonClient[], openingId: string, questions: string[]) {
  const students = people.filter(
    (person) => person.isSimulated && person.account.role === 'student',
  );
  for (const [index, answers] of ANSWER_LISTS.entries()) {
    await students.at(-1 - index)?.call(submitApplicationEndpoint, {
      openingId,
      answers: answers.slice(0, questions.length),
    });
  }
}

export const openingsScenario: Scenario = {
  async seed({ people, getPerson }) {
    const professors = people.filter(
      ({ isSimulated, isVerified, account }) =>
        isSimulated && isVerified && account.role === 'professor',
    );
    for (const [index, opening] of SIMULATED_OPENINGS.entries()) {
      const professor = professors[index % professors.length];
      if (!professor) throw new Error('SEED_PEOPLE has no simulated, verified professor.');
      await postOpening(professor, opening, 20 * (index + 1));
    }
    const { openingId } = await postOpening(getPerson('professor'), DEVELOPER_OPENING, 30);
    await submitApplications(people, openingId, DEVELOPER_OPENING.questions);
    await getPerson('student').call(submitApplicationEndpoint, {
      openingId,
      answers: ['I would like to see how experiments are planned.', 'A spam filter, from scratch.'],
    });
  },

  simulate({ people, findSimulatedPerson }) {
    respondToChanges(getApplications().where('state', '==', 'pending'), async (application) =>
      findSimulatedPerson(application.professorId)?.call(acceptApplicationEndpoint, {
        applicationId: getApplicationId(application),
      }),
    );
    respondToChanges(getOpenings(), async (opening) => {
      if (findSimulatedPerson(opening.professorId) || !isOpeningOpen(opening, new Date())) return;
      const applications = await readQuery(getApplications().where('openingId', '==', opening.id));
      if (applications.length === 0)
        await submitApplications(people, opening.id, opening.questions);
    });
  },
};
