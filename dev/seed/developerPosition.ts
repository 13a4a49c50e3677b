import { getCollection } from '@carrel/backend/models/database';
import type { Position } from '@carrel/common/rules/grid';

/** Where the dev MapView last showed the developer. */
export function getDeveloperPositionReference() {
  return getCollection<Position>('dev').doc('position');
}
