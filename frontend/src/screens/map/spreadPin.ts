import { offsetPosition, type Position } from '@carrel/common/rules/grid';

const MAX_OFFSET_KM = 0.17;

/** FNV-1a. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (const character of text) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  return hash >>> 0;
}

function getOffsetKm(seed: string): number {
  return (hashText(seed) / 2 ** 31 - 1) * MAX_OFFSET_KM;
}

/** Where to draw a person inside their cell. The offset depends on their id alone. */
export function spreadPin(cell: Position, userId: string): Position {
  return offsetPosition(cell, getOffsetKm(`${userId}:north`), getOffsetKm(`${userId}:east`));
}
