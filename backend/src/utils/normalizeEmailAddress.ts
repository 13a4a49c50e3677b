/** Removes capitals and any +tag, so that every spelling of one mailbox has the same hash. */
export function normalizeEmailAddress(email: string): string {
  return email.toLowerCase().replace(/\+[^@]*@/, '@');
}
