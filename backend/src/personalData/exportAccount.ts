import { findProfile } from '../models/profiles';
import { findUser, type AuthUser } from '../models/users';
import type { PersonalDataSource } from './source';

export async function exportAccount({ userId, email }: AuthUser, sources: PersonalDataSource[]) {
  const [user, profile] = await Promise.all([findUser(userId), findProfile(userId)]);
  const sections = await Promise.all(
    sources.map(async ({ name, exportData }) => [name, await exportData?.(userId)] as const),
  );
  return { email, user, profile, ...Object.fromEntries(sections) };
}
