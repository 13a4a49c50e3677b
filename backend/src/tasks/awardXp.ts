import type { Connection } from '@carrel/common/entities/connection';
import { FieldValue } from 'firebase-admin/firestore';
import { getConnections } from '../models/connections';
import { awardXp, type Award } from '../models/xpEvents';
import type { Job } from './jobs';

interface ConnectionWithAwards extends Connection {
  /** The message awards that have been granted, so that later messages need no look-up. */
  awardKeys?: string[];
}

const getAwardKey = ({ reason, userId }: Award) => `${reason}_${userId}`;

export function isMessageAwardGranted(connection: ConnectionWithAwards, award: Award): boolean {
  return connection.awardKeys?.includes(getAwardKey(award)) ?? false;
}

export const awardXpJob: Job<Award> = { name: 'awardXp', run: awardXp };

/** `causeId` is the connection's id. */
export const awardMessageXpJob: Job<Award> = {
  name: 'awardMessageXp',
  async run(context, award) {
    await awardXp(context, award);
    await getConnections()
      .doc(award.causeId)
      .update({ awardKeys: FieldValue.arrayUnion(getAwardKey(award)) });
  },
};
