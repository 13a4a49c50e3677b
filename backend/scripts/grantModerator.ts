import { hasErrorCode } from '@carrel/common/api/endpoint';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { setModerator } from '../src/models/moderators';
import { findProfile } from '../src/models/profiles';
import { ignoreMissingAuthUser } from '../src/models/users';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

const email = process.argv[2];
const projectId = process.env.GOOGLE_CLOUD_PROJECT;
if (!email || !projectId) {
  exitWithError('Usage: GOOGLE_CLOUD_PROJECT=PROJECT_ID npm run grant-moderator -- EMAIL');
}

initializeApp({ projectId });
const authRecord = await getAuth().getUserByEmail(email).catch(ignoreMissingAuthUser);
if (!authRecord) exitWithError(`Project "${projectId}" has no account with email "${email}".`);

try {
  await setModerator({ moderatorId: null, userId: authRecord.uid, isModerator: true }, new Date());
} catch (error) {
  if (!hasErrorCode(error, 'person_unavailable')) throw error;
  exitWithError(`"${email}" must be an active adult account that has finished onboarding.`);
}
const profile = await findProfile(authRecord.uid);
console.log(`Granted the moderator role to ${email} (${profile?.pseudonym}).`);
