import { ApiError } from '@carrel/common/api/endpoint';
import type { MemberSummary } from '@carrel/common/api/moderation';
import { isAdult } from '@carrel/common/rules/age';
import { getAuth } from 'firebase-admin/auth';
import { addAuditEntry } from './auditLog';
import { loadPersonaLookup } from './caseParties';
import { readQuery, runTransaction } from './database';
import { findProfile } from './profiles';
import { findAuthRecord, findUser, getUsers } from './users';

export const MAX_MODERATOR_COUNT = 100;

interface RoleChange {
  /** Null for the operator's command. */
  moderatorId: string | null;
  userId: string;
  isModerator: boolean;
}

function queryModerators() {
  return getUsers().where('role', '==', 'moderator').limit(MAX_MODERATOR_COUNT);
}

/** Sets the role and the claim. Access needs both, so an interrupted change grants nothing. */
export async function setModerator({ moderatorId, userId, isModerator }: RoleChange, now: Date) {
  if (userId === moderatorId) throw new ApiError('forbidden');
  await runTransaction(async (transaction) => {
    const user = await findUser(userId, transaction);
    const profile = await findProfile(userId, transaction);
    if (!user || !profile) throw new ApiError('person_unavailable');
    const isEligible = profile.status === 'active' && isAdult(profile, now);
    if (isModerator && !isEligible) throw new ApiError('person_unavailable');
    const role = isModerator ? 'moderator' : profile.role;
    if (user.role === role) return;
    if (isModerator) {
      const { count } = (await transaction.get(queryModerators().count())).data();
      if (count >= MAX_MODERATOR_COUNT) throw new ApiError('too_many_moderators');
    }
    transaction.update(getUsers().doc(userId), { role });
    const action = isModerator ? 'grantModerator' : 'withdrawModerator';
    addAuditEntry(transaction, { action, moderatorId, subjectId: userId }, now);
  });
  const authRecord = await findAuthRecord(userId);
  if (!authRecord) return;
  await getAuth().setCustomUserClaims(userId, {
    ...authRecord.customClaims,
    moderator: isModerator,
  });
}

export async function listModerators(): Promise<MemberSummary[]> {
  const users = await readQuery(queryModerators());
  const getPersona = await loadPersonaLookup(users.map((user) => user.id));
  return users.map(({ id }) => ({ userId: id, persona: getPersona(id) }));
}
