import { getAuth } from 'firebase/auth';
import { getIdToken } from './auth';

async function readModeratorClaim(forceRefresh: boolean): Promise<boolean> {
  // getIdToken translates network failures; getIdTokenResult then decodes the cached token.
  await getIdToken({ forceRefresh });
  const tokenResult = await getAuth().currentUser?.getIdTokenResult();
  return tokenResult?.claims.moderator === true;
}

/** A newly granted claim reaches the token only when it is refreshed. */
export async function hasModeratorClaim(): Promise<boolean> {
  return (await readModeratorClaim(false)) || readModeratorClaim(true);
}
