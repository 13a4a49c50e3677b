import type { Connection } from '@carrel/common/entities/connection';
import { where } from 'firebase/firestore';
import { createQuerySource } from './liveSources';

export function getConnectionsSource(userId: string) {
  return createQuerySource<Connection>({
    key: 'connections',
    path: 'connections',
    constraints: [where('memberIds', 'array-contains', userId)],
    isPersisted: true,
  });
}
