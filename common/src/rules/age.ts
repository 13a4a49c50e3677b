import type { MemberRole } from '../entities/user';

export const LOWEST_MINIMUM_AGE = 13;
export const ADULT_AGE = 18;
const ADULT_SCHOOL_YEARS = 2;
const MAX_AGE = 120;

export interface BirthDetails {
  birthYear: number;
  /** Whether this year's birthday has passed. */
  hasHadBirthday: boolean;
}

export function getAgeAtYearEnd(birthYear: number, now: Date): number {
  return now.getUTCFullYear() - birthYear;
}

export function isPlausibleBirthYear(birthYear: number, now: Date): boolean {
  const age = getAgeAtYearEnd(birthYear, now);
  return Number.isInteger(birthYear) && age >= 0 && age <= MAX_AGE;
}

export function getAge({ birthYear, hasHadBirthday }: BirthDetails, now: Date): number {
  return getAgeAtYearEnd(birthYear, now) - (hasHadBirthday ? 0 : 1);
}

/** True in the years when the birth year alone cannot decide an age threshold. */
export function needsBirthdayAnswer(birthYear: number, minimumAge: number, now: Date): boolean {
  return [minimumAge, ADULT_AGE].includes(getAgeAtYearEnd(birthYear, now));
}

/** Without a confirmed 18th birthday, adulthood starts on 1 January of the following year. */
export function getAdultFrom(birth: BirthDetails, now: Date): Date {
  const yearOffset = getAge(birth, now) >= ADULT_AGE ? ADULT_AGE : ADULT_AGE + 1;
  return new Date(Date.UTC(birth.birthYear + yearOffset, 0, 1));
}

export function isAdult(person: { adultFrom: Date }, now: Date): boolean {
  return person.adultFrom <= now;
}

/** Whether "Still at school" is a choice. In many countries, school ends at 18 or 19. */
export function isSchoolAge(person: { role: MemberRole; adultFrom: Date }, now: Date): boolean {
  const adultYears = now.getUTCFullYear() - person.adultFrom.getUTCFullYear();
  return person.role === 'student' && adultYears < ADULT_SCHOOL_YEARS;
}
