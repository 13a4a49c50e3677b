import { getIdentity } from '@carrel/backend/models/identities';
import { findAuthRecord, findUser } from '@carrel/backend/models/users';
import {
  checkEligibilityEndpoint,
  confirmAdulthoodEndpoint,
  createAccountEndpoint,
  passwordResetEndpoint,
} from '@carrel/common/api/accounts';
import {
  setPhotoEndpoint,
  setRealNameEndpoint,
  setUniversityEndpoint,
} from '@carrel/common/api/profiles';
import { MAX_PHOTO_BYTES } from '@carrel/common/limits';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { backend } from '../support/backend';
import {
  buildNewAccount,
  createAuthUser,
  createMember,
  getBirthYear,
  getProfile,
  VERIFIED,
} from '../support/members';

describe('sign-up', () => {
  const underage = { role: 'student', birthYear: getBirthYear(13), hasHadBirthday: false } as const;

  test('someone under 13 is refused and leaves no account', async () => {
    const person = await createAuthUser();
    await expect(
      person.call(createAccountEndpoint, buildNewAccount(underage)),
    ).rejects.toMatchObject({ code: 'too_young' });
    expect(await findAuthRecord(person.userId)).toBeUndefined();
  });

  test("a refused eligibility check leaves a member's account alone", async () => {
    const member = await createMember();
    await expect(member.call(checkEligibilityEndpoint, underage)).rejects.toMatchObject({
      code: 'too_young',
    });
    expect(await findAuthRecord(member.userId)).toBeDefined();
  });

  test('the minimum age is a setting', async () => {
    backend.dependencies.settings.MINIMUM_AGE = 18;
    await expect(createMember({ birthYear: getBirthYear(16) })).rejects.toMatchObject({
      code: 'too_young',
    });
  });

  test.each([
    [{ role: 'mentor', birthYear: getBirthYear(17) }, 'role_requires_adult'],
    [{ role: 'moderator' }, 'invalid_request'],
    [{ pseudonym: 'Ada Lovelace' }, 'invalid_request'],
    [{ acceptsRules: false }, 'invalid_request'],
    [{ universityId: null }, 'university_required'],
    [{ universityId: null, birthYear: getBirthYear(20) }, 'university_required'],
    [{ universityId: 'invented.edu' }, 'university_required'],
  ])('%j is refused with %s', async (overrides, code) => {
    await expect(createMember(overrides)).rejects.toMatchObject({ code });
  });

  test('a 19-year-old student can still be at school', async () => {
    const member = await createMember({ universityId: null, birthYear: getBirthYear(19) });
    expect((await findUser(member.userId)).status).toBe('active');
  });

  test('a second request cannot change the birth year', async () => {
    const member = await createMember({ birthYear: getBirthYear(40) });
    await member.call(createAccountEndpoint, buildNewAccount({ birthYear: getBirthYear(15) }));
    expect((await findUser(member.userId)).birthYear).toBe(getBirthYear(40));
  });

  test('a 16-year-old cannot confirm adulthood', async () => {
    const member = await createMember({ birthYear: getBirthYear(16) });
    await expect(member.call(confirmAdulthoodEndpoint, {})).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('password reset', () => {
  test('mails a link to the account', async () => {
    const { call, email } = await createAuthUser();
    await call(passwordResetEndpoint, { email: ` ${email.toUpperCase()}`, language: 'en' });
    await backend.runDueJobs();
    expect(backend.sentMail).toMatchObject([
      { to: email, text: expect.stringContaining('oobCode=') },
    ]);
  });

  test('replies the same for an unknown address, and sends nothing', async () => {
    const { call } = await createAuthUser();
    expect(
      await call(passwordResetEndpoint, { email: 'nobody@example.com', language: 'en' }),
    ).toEqual({});
    await backend.runDueJobs();
    expect(backend.sentMail).toEqual([]);
  });
});

describe('profile', () => {
  test.each([
    ['university', setUniversityEndpoint, { universityId: 'ox.ac.uk' }],
    ['real name', setRealNameEndpoint, { realName: 'Someone Else' }],
  ])('a new %s resets a verification', async (_field, endpoint, input) => {
    const member = await createMember({ profile: VERIFIED });
    await member.call(endpoint, input);
    expect(await getProfile(member)).toMatchObject({
      verification: 'none',
      verificationMethod: null,
    });
  });

  test('a sideways 12-megapixel photo is stored small and upright, with no EXIF', async () => {
    const member = await createMember();
    const photo = await sharp({
      create: { width: 4000, height: 3000, channels: 3, background: 'teal' },
    })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    await member.call(setPhotoEndpoint, { photoBase64: photo.toString('base64') });
    const { photoUrl } = await getIdentity(member.userId);
    const { width, height, exif } = await sharp(
      Buffer.from(photoUrl.split(',')[1], 'base64'),
    ).metadata();
    expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });
  });

  test.each([
    ['a text file', Buffer.from('not an image'), 'image_invalid'],
    [
      'an SVG',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'image_invalid',
    ],
    ['a file just over the limit', Buffer.alloc(MAX_PHOTO_BYTES + 1), 'image_too_large'],
  ])('%s is refused as a photo', async (_name, file, code) => {
    await expect(
      (await createMember()).call(setPhotoEndpoint, { photoBase64: file.toString('base64') }),
    ).rejects.toMatchObject({ code });
  });
});
