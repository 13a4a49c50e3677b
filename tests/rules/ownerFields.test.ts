import { AVATAR_COLOURS, AVATAR_EMOJI, AVATAR_SHAPES } from '@carrel/common/entities/avatar';
import { GOAL_IDS } from '@carrel/common/goals';
import { LANGUAGES } from '@carrel/common/languages';
import { MAX_ABOUT_LENGTH, MAX_GOAL_COUNT } from '@carrel/common/limits';
import { doc, getDocFromServer, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { beforeEach, expect, test } from 'vitest';
import { databases, isAllowed, PROFILE, USER, writeAccounts, writeAsServer } from './environment';

const canUpdateProfile = (changes) =>
  isAllowed(updateDoc(doc(databases.owner, 'profiles/owner'), changes));

beforeEach(writeAccounts);

test.each([
  { role: 'professor' },
  { xp: 9000 },
  { level: 9 },
  { verification: 'verified' },
  { verificationMethod: 'document' },
  { pseudonym: 'Ada' },
  { universityId: 'mit.edu' },
  { adultFrom: new Date(1) },
  { status: 'banned' },
  { capacity: 3 },
  { goals: [] },
  { goals: ['call me'] },
  { goals: ['music', 'music'] },
  { goals: GOAL_IDS.slice(0, MAX_GOAL_COUNT + 1) },
  { about: 5 },
  { language: 'xx' },
  { mapVisible: 'yes' },
  { avatar: { ...PROFILE.avatar, emoji: 'Ada' } },
  { avatar: { ...PROFILE.avatar, name: 'Ada' } },
])('refuses the profile change %j', async (changes) => {
  expect(await canUpdateProfile(changes)).toBe(false);
});

test.each([
  [MAX_ABOUT_LENGTH, true],
  [MAX_ABOUT_LENGTH + 1, false],
])('an about text of %i emoji is accepted: %s', async (length, expected) => {
  expect(await canUpdateProfile({ about: '😀'.repeat(length) })).toBe(expected);
});

test.each([
  ['refuses an edit during a pause', 600_000, { about: 'Edited' }, false],
  [
    'refuses an edit that also leaves the map during a pause',
    600_000,
    { about: 'Edited', mapVisible: false },
    false,
  ],
  ['accepts leaving the map during a pause', 600_000, { mapVisible: false }, true],
  ['accepts an edit after a pause', -600_000, { about: 'Edited' }, true],
])('%s', async (_name, offsetMs, changes, expected) => {
  await writeAsServer({
    'users/owner': { ...USER, editPausedUntil: new Date(Date.now() + offsetMs) },
    'profiles/owner': { ...PROFILE, mapVisible: true },
  });
  expect(await canUpdateProfile(changes)).toBe(expected);
});

test('accepts every choice that the app offers', async () => {
  const choices = [
    ...GOAL_IDS.flatMap((_goal, index) =>
      index % MAX_GOAL_COUNT === 0
        ? [{ goals: GOAL_IDS.slice(index, index + MAX_GOAL_COUNT) }]
        : [],
    ),
    ...LANGUAGES.map((language) => ({ language })),
    ...AVATAR_SHAPES.map((shape) => ({ 'avatar.shape': shape })),
    ...AVATAR_COLOURS.map((colour) => ({ 'avatar.colour': colour })),
    ...AVATAR_EMOJI.map((emoji) => ({ 'avatar.emoji': emoji })),
  ];
  for (const changes of choices)
    expect(await canUpdateProfile(changes), JSON.stringify(changes)).toBe(true);
});

test('someone with no goals yet can change their language', async () => {
  await writeAsServer({ 'profiles/owner': { ...PROFILE, goals: [] } });
  expect(await canUpdateProfile({ language: 'pl' })).toBe(true);
});

test("refuses a read marker for someone else's chat", async () => {
  const marker = { readCount: 0, readAt: serverTimestamp() };
  expect(
    await isAllowed(setDoc(doc(databases.stranger, 'users/stranger/readMarkers/chat'), marker)),
  ).toBe(false);
});

const MINOR = { adultFrom: new Date('2999-01-01'), verificationMethod: 'document' };

test.each([
  ['an adult', 'minor', false, { verificationMethod: 'document' }],
  ['a verified minor', 'adult', false, MINOR],
  ['an unverified minor', 'minor', false, { ...MINOR, verificationMethod: null }],
  ['a verified minor', 'minor', true, MINOR],
])('%s can watch the %s map stamps: %s', async (_viewer, ageGroup, expected, profile) => {
  await writeAsServer({ 'profiles/owner': { ...PROFILE, ...profile } });
  expect(
    await isAllowed(getDocFromServer(doc(databases.owner, `mapStamps/${ageGroup}/areas/1`))),
  ).toBe(expected);
});
