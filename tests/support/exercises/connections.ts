import {
  blockUserEndpoint,
  listBlocksEndpoint,
  unblockUserEndpoint,
} from '@carrel/common/api/blocks';
import {
  dismissRequestEndpoint,
  leaveConnectionEndpoint,
  requestConnectionEndpoint,
} from '@carrel/common/api/connections';
import { listMatchesEndpoint, skipMatchEndpoint } from '@carrel/common/api/matches';
import {
  partnerIdentityEndpoint,
  requestRevealEndpoint,
  withdrawRevealEndpoint,
} from '@carrel/common/api/reveal';
import { connectMembers, sendMessage, writeMessage } from '../chats';
import { createMember, type Member } from '../members';
import type { Participants } from './participants';

export function getPrivateText({ pseudonym }: Member) {
  return `Private text by ${pseudonym}`;
}

export async function exerciseConnections({ student, professor }: Participants) {
  const otherMember = await createMember();
  const { userId } = otherMember;
  await professor.call(listMatchesEndpoint, { filter: 'everyone' });
  await student.call(skipMatchEndpoint, { userId });
  await otherMember.call(skipMatchEndpoint, { userId: student.userId });
  const { connectionId } = await student.call(requestConnectionEndpoint, { userId });
  await student.call(dismissRequestEndpoint, { connectionId });
  await connectMembers(otherMember, student);
  await student.call(leaveConnectionEndpoint, { connectionId });
  await student.call(requestConnectionEndpoint, { userId, note: getPrivateText(student) });
  await student.call(unblockUserEndpoint, { userId });
  await student.call(blockUserEndpoint, { userId });
  await student.call(listBlocksEndpoint, {});
}

/** Stops one step short of the reveal: only the professor has asked for it. */
export async function exerciseRevealRequest({ student, professor, connectionId }: Participants) {
  for (const member of [professor, student]) {
    await Promise.all(
      Array.from({ length: 24 }, () => writeMessage(member, connectionId, getPrivateText(member))),
    );
    await sendMessage(member, connectionId, getPrivateText(member));
  }
  await student.call(requestRevealEndpoint, { connectionId });
  await student.call(withdrawRevealEndpoint, { connectionId });
  await professor.call(requestRevealEndpoint, { connectionId });
  await professor.call(partnerIdentityEndpoint, { connectionId });
}
