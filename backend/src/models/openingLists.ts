import { ApiError, type Page } from '@carrel/common/api/endpoint';
import type {
  Applicant,
  ApplicantQuery,
  OpeningView,
  PageCursor,
  RankingCursor,
} from '@carrel/common/api/openings';
import type { Profile } from '@carrel/common/entities/profile';
import { isVerifiedProfessor } from '@carrel/common/rules/openings';
import { canSee } from '@carrel/common/rules/visibility';
import { FieldPath, type OrderByDirection, type Query } from 'firebase-admin/firestore';
import { getApplicationId, queryApplicationsBy, queryApplicationsTo } from './applications';
import { readDocuments } from './database';
import { OPENING_PAGE_SIZE, readRankedPage } from './openingRanking';
import {
  getOpenings,
  getOwnOpening,
  isOpeningOpen,
  queryOpeningsOf,
  type Opening,
} from './openings';
import { getStudentViews, readCounterparts, toOpeningView } from './openingViews';

const APPLICANT_PAGE_SIZE = 20;

interface PageOptions {
  cursor: PageCursor | null;
  direction?: OrderByDirection;
  pageSize?: number;
}

async function readPageByCreation<Entity extends { createdAt: Date }>(
  query: Query<Entity>,
  { cursor, direction = 'desc', pageSize = OPENING_PAGE_SIZE }: PageOptions,
): Promise<Page<Entity, PageCursor>> {
  let pageQuery = query.orderBy('createdAt', direction).orderBy(FieldPath.documentId(), direction);
  if (cursor) pageQuery = pageQuery.startAfter(new Date(cursor.time), cursor.id);
  const { docs } = await pageQuery.limit(pageSize).get();
  const last = docs[pageSize - 1];
  return {
    items: docs.map((document) => document.data()),
    nextCursor: last ? { time: last.data().createdAt.getTime(), id: last.id } : null,
  };
}

export async function listRankedOpenings(
  student: Profile,
  cursor: RankingCursor | null,
  now: Date,
): Promise<Page<OpeningView, RankingCursor>> {
  if (student.role !== 'student') throw new ApiError('forbidden');
  const { items, nextCursor } = await readRankedPage(student.goals, cursor, now);
  return { items: await getStudentViews(student, items, now), nextCursor };
}

export async function listAppliedOpenings(
  student: Profile,
  cursor: PageCursor | null,
  now: Date,
): Promise<Page<OpeningView, PageCursor>> {
  const page = await readPageByCreation(queryApplicationsBy(student.userId), { cursor });
  const openings = await readDocuments(
    page.items.map(({ openingId }) => getOpenings().doc(openingId)),
  );
  return { ...page, items: await getStudentViews(student, openings, now) };
}

async function countPendingApplications(opening: Opening, now: Date): Promise<number> {
  if (!isOpeningOpen(opening, now)) return 0;
  const snapshot = await queryApplicationsTo(opening.id, 'pending').count().get();
  return snapshot.data().count;
}

export async function listPostedOpenings(
  professor: Profile,
  cursor: PageCursor | null,
  now: Date,
): Promise<Page<OpeningView, PageCursor>> {
  const page = await readPageByCreation(queryOpeningsOf(professor.userId), { cursor });
  const items = await Promise.all(
    page.items.map(async (opening) => ({
      ...toOpeningView(opening, { professor, now }),
      pendingCount: await countPendingApplications(opening, now),
    })),
  );
  return { ...page, items };
}

/** Oldest application first. */
export async function listApplicants(
  professor: Profile,
  { openingId, state, cursor }: ApplicantQuery,
  now: Date,
): Promise<Page<Applicant, PageCursor>> {
  const opening = await getOwnOpening(professor.userId, openingId);
  const canDecide = isOpeningOpen(opening, now) && isVerifiedProfessor(professor);
  if (state === 'pending' && !canDecide) return { items: [], nextCursor: null };
  const page = await readPageByCreation(queryApplicationsTo(openingId, state), {
    cursor,
    direction: 'asc',
    pageSize: APPLICANT_PAGE_SIZE,
  });
  const studentIds = page.items.map(({ studentId }) => studentId);
  // The student made the contact, so the student's view of the professor decides.
  const students = (await readCounterparts(professor.userId, studentIds))
    .filter(({ profile, isBlocked }) => canSee(profile, professor, { isBlocked, now }))
    .map(({ profile }) => profile);
  const items = page.items.flatMap(({ studentId, answers }) => {
    const student = students.find(({ userId }) => userId === studentId);
    if (!student) return [];
    const { pseudonym, avatar, goals } = student;
    const applicationId = getApplicationId({ openingId, studentId });
    const userId = state === 'accepted' ? studentId : null;
    return { applicationId, userId, pseudonym, avatar, goals, answers };
  });
  return { ...page, items };
}
