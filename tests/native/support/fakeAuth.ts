// Replaces the parts of `firebase/auth` that the rendered screens call.

type AuthUser = { uid: string } | null;

const listeners = new Set<(user: AuthUser) => void>();
let currentUser: AuthUser = null;

export function setSignedInUser(userId: string | null) {
  currentUser = userId === null ? null : { uid: userId };
  for (const listener of listeners) listener(currentUser);
}

export function onAuthStateChanged(_auth: unknown, listener: (user: AuthUser) => void) {
  listeners.add(listener);
  listener(currentUser);
  return () => void listeners.delete(listener);
}

/** The local part of `email` becomes the user id. */
export async function signInWithEmailAndPassword(_auth: unknown, email: string) {
  setSignedInUser(email.split('@')[0]);
}

export const getAuth = () => ({});
export const initializeAuth = () => ({});
export const getReactNativePersistence = () => ({});
