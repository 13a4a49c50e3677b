import {
  decideIdReviewEndpoint,
  openIdReviewEndpoint,
  type IdDecision,
} from '@carrel/common/api/moderation';
import {
  confirmEmailCodeEndpoint,
  sendEmailCodeEndpoint,
  submitIdPhotoEndpoint,
} from '@carrel/common/api/verification';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { backend } from './backend';
import type { Member } from './members';

export const EMAIL_VERIFIED = { verification: 'verified', verificationMethod: 'email' } as const;
export const APPROVAL = { action: 'approve' } as const;
export const REJECTION = { action: 'reject', reason: 'unreadable', note: 'Too dark.' } as const;

export function createUniversityAddress(domain = 'mit.edu') {
  return `${randomUUID()}@${domain}`;
}

export function extractEmailCode(mailText = '') {
  const code = /\b\d{6}\b/.exec(mailText)?.[0];
  if (!code) throw new Error(`mailText "${mailText}" contains no six-digit code.`);
  return code;
}

export async function requestEmailCode(member: Member, email = createUniversityAddress()) {
  await member.call(sendEmailCodeEndpoint, { email });
  await backend.runDueJobs();
  return extractEmailCode(backend.sentMail.findLast(({ to }) => to === email.toLowerCase())?.text);
}

export async function verifyByEmail(member: Member, email?: string) {
  await member.call(confirmEmailCodeEndpoint, { code: await requestEmailCode(member, email) });
}

export async function submitIdPhoto(member: Member, background = 'navy') {
  const photo = await sharp({ create: { width: 64, height: 48, channels: 3, background } })
    .jpeg()
    .toBuffer();
  await member.call(submitIdPhotoEndpoint, { photoBase64: photo.toString('base64') });
}

export async function reviewId(moderator: Member, { userId }: Member, decision: IdDecision) {
  const { reviewToken } = await moderator.call(openIdReviewEndpoint, { userId });
  await moderator.call(decideIdReviewEndpoint, { userId, reviewToken, decision });
}
