import { updateProfile } from '@carrel/backend/models/profiles';
import { listPinsEndpoint, sendPingEndpoint, type PinFilters } from '@carrel/common/api/map';
import type { Position } from '@carrel/common/rules/grid';
import { createMember, type Member, type MemberOptions } from './members';

/** Turns the member's visibility on and sends a ping, as their app would. */
export async function placeOnMap(member: Member, position: Position) {
  await updateProfile(member.userId, { mapVisible: true });
  await member.call(sendPingEndpoint, { position });
}

export async function createVisibleMember(position: Position, options?: MemberOptions) {
  const member = await createMember(options);
  await placeOnMap(member, position);
  return member;
}

export function requestPins(viewer: Member, position: Position, filters?: Partial<PinFilters>) {
  return viewer.call(listPinsEndpoint, { position, role: 'everyone', radiusKm: 5, ...filters });
}

export async function listPinIds(...parameters: Parameters<typeof requestPins>) {
  return (await requestPins(...parameters)).pins.map(({ card }) => card.userId);
}
