import type { Member } from '../members';

/** Two verified adults with an active connection, and a moderator. */
export interface Participants {
  student: Member;
  professor: Member;
  moderator: Member;
  connectionId: string;
}
