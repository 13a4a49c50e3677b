import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addresses } from '../support/addresses';

// The test and the function workers share this directory. It has one file per crash, named
// FUNCTION-DELAY_MS, which a worker moves from `pending` to `completed` before it exits.
const PLAN_DIRECTORY = path.join(tmpdir(), `${addresses.projectId}-crashes`);
const PENDING_DIRECTORY = path.join(PLAN_DIRECTORY, 'pending');
const COMPLETED_DIRECTORY = path.join(PLAN_DIRECTORY, 'completed');

function listCrashFiles(directory: string, functionName: string) {
  mkdirSync(directory, { recursive: true });
  return readdirSync(directory).filter((fileName) => fileName.startsWith(`${functionName}-`));
}

/** Requests that a worker of `functionName` be killed `delayMs` into an invocation. */
export function requestCrash(functionName: string, delayMs: number) {
  for (const directory of [PENDING_DIRECTORY, COMPLETED_DIRECTORY])
    mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(PENDING_DIRECTORY, `${functionName}-${delayMs}`), '');
}

/** Assigns a pending crash to the invocation `workId` and returns its delay, or null if none is pending. */
export function claimCrash(functionName: string, workId: string): number | null {
  const [fileName] = listCrashFiles(PENDING_DIRECTORY, functionName);
  if (!fileName) return null;
  const completedPath = path.join(COMPLETED_DIRECTORY, fileName);
  try {
    renameSync(path.join(PENDING_DIRECTORY, fileName), completedPath);
  } catch (error) {
    // Another worker claimed it first.
    if (error.code === 'ENOENT') return null;
    throw error;
  }
  writeFileSync(completedPath, workId);
  return Number(fileName.split('-')[1]);
}

export function listInterruptedWorkIds(functionName: string): string[] {
  return listCrashFiles(COMPLETED_DIRECTORY, functionName)
    .map((fileName) => readFileSync(path.join(COMPLETED_DIRECTORY, fileName), 'utf8'))
    .filter((workId) => workId !== '');
}

export function deleteCrashPlan() {
  rmSync(PLAN_DIRECTORY, { recursive: true, force: true });
}
