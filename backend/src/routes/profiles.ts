import {
  personCardEndpoint,
  setMentoringEndpoint,
  setPhotoEndpoint,
  setRealNameEndpoint,
  setUniversityEndpoint,
} from '@carrel/common/api/profiles';
import { searchUniversitiesEndpoint } from '@carrel/common/api/universities';
import { defineRoute } from '../http/route';
import { setPhoto, setRealName } from '../models/identities';
import { getPersonCard } from '../models/personCards';
import { setMentoringSettings, setUniversity } from '../models/profiles';
import { searchUniversities } from '../models/universitySearch';

export const profileRoutes = [
  defineRoute(personCardEndpoint, ({ context, caller, input }) =>
    getPersonCard(caller, input.userId, context.now),
  ),
  defineRoute(searchUniversitiesEndpoint, async ({ input }) => ({
    universities: await searchUniversities(input.query),
  })),
  defineRoute(setUniversityEndpoint, ({ context, caller, input }) =>
    setUniversity(context, caller, input.universityId),
  ),
  defineRoute(setRealNameEndpoint, ({ context, caller, input }) =>
    setRealName(context, caller.userId, input.realName),
  ),
  defineRoute(setPhotoEndpoint, ({ caller, input }) => setPhoto(caller.userId, input.photoBase64)),
  defineRoute(setMentoringEndpoint, ({ caller, input }) => setMentoringSettings(caller, input)),
];
