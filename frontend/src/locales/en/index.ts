import core from './core.json';
import calls from './calls.json';
import coach from './coach.json';
import map from './map.json';
import meetups from './meetups.json';
import moderation from './moderation.json';
import openings from './openings.json';
import progress from './progress.json';

export const english = {
  ...core,
  ...calls,
  ...coach,
  ...map,
  ...meetups,
  ...moderation,
  ...openings,
  ...progress,
  errors: {
    ...core.errors,
    ...calls.errors,
    ...coach.errors,
    ...map.errors,
    ...meetups.errors,
    ...moderation.errors,
    ...openings.errors,
    ...progress.errors,
  },
  validation: {
    ...core.validation,
    ...calls.validation,
    ...coach.validation,
    ...map.validation,
    ...meetups.validation,
    ...moderation.validation,
    ...openings.validation,
    ...progress.validation,
  },
  mail: {
    ...core.mail,
    ...calls.mail,
    ...coach.mail,
    ...map.mail,
    ...meetups.mail,
    ...moderation.mail,
    ...openings.mail,
    ...progress.mail,
  },
};
