import { OPEN_CALL_STATES, type Call } from '@carrel/common/entities/call';
import { where } from 'firebase/firestore';
import { createQuerySource } from './liveSources';

/** The server allows a member at most one open call. */
export function getOpenCallsSource(userId: string) {
  return createQuerySource<Call>({
    key: 'openCalls',
    path: 'calls',
    constraints: [
      where('memberIds', 'array-contains', userId),
      where('state', 'in', OPEN_CALL_STATES),
    ],
  });
}
