import { deleteQueryResults, readDocument } from '@carrel/backend/models/database';
import { getIdPhotos, getIdRequests } from '@carrel/backend/models/idRequests';
import { confirmAdulthoodEndpoint, requestDeletionEndpoint } from '@carrel/common/api/accounts';
import {
  decideIdReviewEndpoint,
  listIdReviewsEndpoint,
  openIdReviewEndpoint,
} from '@carrel/common/api/moderation';
import {
  personCardEndpoint,
  setRealNameEndpoint,
  setUniversityEndpoint,
} from '@carrel/common/api/profiles';
import {
  submitIdPhotoEndpoint,
  verificationStatusEndpoint,
  withdrawIdPhotoEndpoint,
} from '@carrel/common/api/verification';
import { MAX_PHOTO_BYTES } from '@carrel/common/limits';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { listNoticeKinds } from '../support/chats';
import {
  createMember,
  getBirthYear,
  getProfile,
  VERIFIED,
  type Member,
  type MemberOptions,
} from '../support/members';
import { BAN, createModerator, listAuditActions } from '../support/moderation';
import {
  APPROVAL,
  EMAIL_VERIFIED,
  REJECTION,
  reviewId,
  submitIdPhoto,
  verifyByEmail,
} from '../support/verification';

const NOT_FOUND = { code: 'not_found' };
const OUTDATED = { code: 'review_outdated' };
const NEW_NAME = { realName: 'Someone Else' };

let moderator: Member;

beforeEach(async () => {
  moderator = await createModerator();
});

async function createApplicant(options: MemberOptions = {}) {
  const member = await createMember(options);
  await submitIdPhoto(member);
  return member;
}

function findIdPhoto({ userId }: Member) {
  return readDocument(getIdPhotos().doc(userId));
}

describe('submitting', () => {
  async function submitFile(file: Buffer) {
    const member = await createMember();
    await member.call(submitIdPhotoEndpoint, { photoBase64: file.toString('base64') });
    return member;
  }

  test('makes the profile pending', async () => {
    expect(await getProfile(await createApplicant())).toMatchObject({
      verification: 'pending',
      verificationMethod: null,
    });
  });

  test('requires a real name', async () => {
    await expect(createApplicant({ realName: '' })).rejects.toMatchObject({
      code: 'real_name_required',
    });
  });

  test('stores a sideways 12-megapixel photo upright and without EXIF', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
    const photo = await sharp({
      create: { width: 4000, height: 3000, channels: 3, background: 'grey', noise },
    })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { userId } = await submitFile(photo);
    const { photoUrl } = await moderator.call(openIdReviewEndpoint, { userId });
    const storedPhoto = sharp(Buffer.from(photoUrl.split(',')[1], 'base64'));
    const { width, height, exif } = await storedPhoto.metadata();
    expect({ width, height, exif }).toEqual({ width: 960, height: 1280, exif: undefined });
  });

  test('refuses a file that is not an image', async () => {
    await expect(submitFile(Buffer.from('%PDF-1.7'))).rejects.toMatchObject({
      code: 'image_invalid',
    });
  });

  test('refuses a file over the size limit', async () => {
    await expect(submitFile(Buffer.alloc(MAX_PHOTO_BYTES + 1))).rejects.toMatchObject({
      code: 'image_too_large',
    });
  });

  test('can be withdrawn', async () => {
    const applicant = await createApplicant();
    await applicant.call(withdrawIdPhotoEndpoint, {});
    expect((await getProfile(applicant)).verification).toBe('none');
  });
});

describe('reviewing', () => {
  test("the queue lists other people's pending requests, oldest first", async () => {
    await deleteQueryResults(getIdRequests());
    await submitIdPhoto(moderator);
    await reviewId(moderator, await createApplicant(), REJECTION);
    const applicants = [await createApplicant(), await createApplicant()];
    const { items } = await moderator.call(listIdReviewsEndpoint, {});
    expect(items.map(({ userId }) => userId)).toEqual(applicants.map(({ userId }) => userId));
  });

  test('a review shows the name, role, age and university', async () => {
    const { userId, realName } = await createApplicant({
      birthYear: getBirthYear(15),
      universityId: null,
    });
    const { details } = await moderator.call(openIdReviewEndpoint, { userId });
    expect(details).toEqual({
      realName,
      role: 'student',
      isMinor: true,
      birthYear: getBirthYear(15),
      universityName: null,
    });
  });

  test('every look and the decision are logged', async () => {
    const applicant = await createApplicant();
    await moderator.call(openIdReviewEndpoint, { userId: applicant.userId });
    await reviewId(moderator, applicant, APPROVAL);
    expect(await listAuditActions(applicant)).toEqual(['viewId', 'viewId', 'approve']);
  });

  test.each([
    [APPROVAL, VERIFIED],
    [REJECTION, { verification: 'rejected', verificationMethod: null }],
    [BAN, { status: 'banned', verification: 'none' }],
  ])('after %j the profile is %j', async (decision, expectedProfile) => {
    const applicant = await createApplicant();
    await reviewId(moderator, applicant, decision);
    expect(await getProfile(applicant)).toMatchObject(expectedProfile);
  });

  test.each([
    [APPROVAL, 'verificationApproved'],
    [REJECTION, 'verificationRejected'],
  ])('after %j the applicant is told %s', async (decision, expectedKind) => {
    const applicant = await createApplicant();
    await reviewId(moderator, applicant, decision);
    expect(await listNoticeKinds(applicant)).toEqual([expectedKind]);
  });

  test('an approval lets minors see a mentor', async () => {
    const minor = await createMember({ birthYear: getBirthYear(15) });
    const mentor = await createApplicant({ role: 'mentor' });
    await reviewId(moderator, mentor, APPROVAL);
    const card = await minor.call(personCardEndpoint, { userId: mentor.userId });
    expect(card.verificationMethod).toBe('document');
  });

  test('a rejection gives its reason', async () => {
    const applicant = await createApplicant();
    await reviewId(moderator, applicant, REJECTION);
    const { rejection } = await applicant.call(verificationStatusEndpoint, {});
    expect(rejection).toEqual({ reason: REJECTION.reason, note: REJECTION.note });
  });

  test('a rejection allows another attempt', async () => {
    const applicant = await createApplicant();
    await reviewId(moderator, applicant, REJECTION);
    await submitIdPhoto(applicant);
    await reviewId(moderator, applicant, APPROVAL);
    expect(await getProfile(applicant)).toMatchObject(VERIFIED);
  });

  test('a moderator cannot review their own ID', async () => {
    await submitIdPhoto(moderator);
    await expect(reviewId(moderator, moderator, APPROVAL)).rejects.toMatchObject(NOT_FOUND);
  });

  test('a decision requires a look at the photo', async () => {
    const { userId } = await createApplicant();
    await expect(
      moderator.call(decideIdReviewEndpoint, { userId, reviewToken: '', decision: APPROVAL }),
    ).rejects.toMatchObject(OUTDATED);
  });
});

describe('the photo is deleted', () => {
  test.each([APPROVAL, REJECTION, BAN])('by the decision $action', async (decision) => {
    const applicant = await createApplicant();
    await reviewId(moderator, applicant, decision);
    expect(await findIdPhoto(applicant)).toBeUndefined();
  });

  test('by a withdrawal', async () => {
    const applicant = await createApplicant();
    await applicant.call(withdrawIdPhotoEndpoint, {});
    expect(await findIdPhoto(applicant)).toBeUndefined();
  });

  test('by a deletion request', async () => {
    const applicant = await createApplicant();
    await applicant.call(requestDeletionEndpoint, { isConfirmed: true });
    expect(await findIdPhoto(applicant)).toBeUndefined();
  });
});

describe('an approval is refused if, after the look,', () => {
  async function approveAfterChange({ userId }: Member, applyChange: () => Promise<unknown>) {
    const { reviewToken } = await moderator.call(openIdReviewEndpoint, { userId });
    await applyChange();
    return moderator.call(decideIdReviewEndpoint, { userId, reviewToken, decision: APPROVAL });
  }

  test('the name changes', async () => {
    const applicant = await createApplicant();
    const changeName = () => applicant.call(setRealNameEndpoint, NEW_NAME);
    await expect(approveAfterChange(applicant, changeName)).rejects.toMatchObject(NOT_FOUND);
  });

  test('the name of an applicant verified by e-mail changes', async () => {
    const applicant = await createApplicant({ profile: EMAIL_VERIFIED });
    const changeName = () => applicant.call(setRealNameEndpoint, NEW_NAME);
    await expect(approveAfterChange(applicant, changeName)).rejects.toMatchObject(OUTDATED);
  });

  test('the university changes', async () => {
    const applicant = await createApplicant();
    const changeUniversity = () =>
      applicant.call(setUniversityEndpoint, { universityId: 'ethz.ch' });
    await expect(approveAfterChange(applicant, changeUniversity)).rejects.toMatchObject(NOT_FOUND);
  });

  test('the age group changes', async () => {
    const applicant = await createApplicant({ birthYear: getBirthYear(18), hasHadBirthday: false });
    const confirmAdulthood = () => applicant.call(confirmAdulthoodEndpoint, {});
    await expect(approveAfterChange(applicant, confirmAdulthood)).rejects.toMatchObject(NOT_FOUND);
  });

  test('the photo changes', async () => {
    const applicant = await createApplicant();
    const replacePhoto = () => submitIdPhoto(applicant, 'green');
    await expect(approveAfterChange(applicant, replacePhoto)).rejects.toMatchObject(OUTDATED);
  });
});

describe('a member verified by e-mail', () => {
  async function createEmailVerifiedApplicant() {
    const member = await createMember();
    await verifyByEmail(member);
    await submitIdPhoto(member);
    return member;
  }

  test('stays verified during an ID review', async () => {
    expect(await getProfile(await createEmailVerifiedApplicant())).toMatchObject(EMAIL_VERIFIED);
  });

  test('stays verified after a rejection', async () => {
    const applicant = await createEmailVerifiedApplicant();
    await reviewId(moderator, applicant, REJECTION);
    expect(await getProfile(applicant)).toMatchObject(EMAIL_VERIFIED);
  });

  test('becomes verified by document after an approval', async () => {
    const applicant = await createEmailVerifiedApplicant();
    await reviewId(moderator, applicant, APPROVAL);
    expect(await getProfile(applicant)).toMatchObject(VERIFIED);
  });

  test('loses only the approval by changing their name', async () => {
    const applicant = await createEmailVerifiedApplicant();
    await reviewId(moderator, applicant, APPROVAL);
    await applicant.call(setRealNameEndpoint, NEW_NAME);
    expect(await getProfile(applicant)).toMatchObject(EMAIL_VERIFIED);
  });
});
