import { GrpcStatus } from 'firebase-admin/firestore';

const CONFLICT_CODES: unknown[] = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS];

/** True if a write's precondition failed because another write came first. */
export function isWriteConflict(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CONFLICT_CODES.includes(error.code);
}
