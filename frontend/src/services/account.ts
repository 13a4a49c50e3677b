import type { Identity } from '@carrel/common/entities/identity';
import type { Preferences } from '@carrel/common/entities/preferences';
import type { EditableProfile, Profile } from '@carrel/common/entities/profile';
import type { User } from '@carrel/common/entities/user';
import { saveFields } from './firestore';
import { createDocumentSource } from './liveSources';

export const getUserSource = (userId: string) =>
  createDocumentSource<User>({ path: `users/${userId}`, isPersisted: true });

export const getProfileSource = (userId: string) =>
  createDocumentSource<Profile>({ path: `profiles/${userId}`, isPersisted: true });

export const getIdentitySource = (userId: string) =>
  createDocumentSource<Identity>({ path: `identities/${userId}`, isPersisted: true });

export const getPreferencesSource = (userId: string) =>
  createDocumentSource<Preferences>({ path: `preferences/${userId}`, isPersisted: true });

export function saveProfile(userId: string, changes: Partial<EditableProfile>): Promise<void> {
  return saveFields(`profiles/${userId}`, changes);
}

export function savePreferences(userId: string, changes: Partial<Preferences>): Promise<void> {
  return saveFields(`preferences/${userId}`, changes);
}
