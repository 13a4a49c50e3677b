import { ApiError } from '@carrel/common/api/endpoint';
import type { OpeningView } from '@carrel/common/api/openings';
import { toPersonCard, type Profile } from '@carrel/common/entities/profile';
import { isSuggestible } from '@carrel/common/rules/availability';
import { isVerifiedProfessor } from '@carrel/common/rules/openings';
import { canSee } from '@carrel/common/rules/visibility';
import { queryApplicationsBy, type Application } from './applications';
import { queryBlocksBy, queryBlocksInvolving } from './blocks';
import { readQuery } from './database';
import { findOpening, isOpeningOpen, type Opening } from './openings';
import { findProfiles } from './profiles';

/**
 * Reads the profiles of up to 30 people, each with whether a block separates them from `viewerId`.
 * The cost does not depend on how many other blocks the viewer has.
 */
export async function readCounterparts(viewerId: string, userIds: string[]) {
  if (userIds.length === 0) return [];
  const uniqueIds = [...new Set(userIds)];
  const [profiles, ...blockLists] = await Promise.all([
    findProfiles(uniqueIds),
    readQuery(queryBlocksBy(viewerId).where('blockedId', 'in', uniqueIds)),
    readQuery(queryBlocksInvolving(viewerId).where('blockerId', 'in', uniqueIds)),
  ]);
  const blockedIds = blockLists.flat().flatMap((block) => block.memberIds);
  return profiles.map((profile) => ({ profile, isBlocked: blockedIds.includes(profile.userId) }));
}

export function toOpeningView(
  opening: Opening,
  { professor, application, now }: { professor: Profile; application?: Application; now: Date },
): OpeningView {
  const { id, title, description, goals, questions, freeSeatCount, deadline } = opening;
  const isOpen = isOpeningOpen(opening, now);
  // The job that closes the remaining applications runs after the opening has closed.
  const isOverdue = application?.state === 'pending' && !isOpen;
  return {
    id,
    title,
    description,
    goals,
    questions,
    freeSeatCount,
    deadline: deadline.getTime(),
    isOpen,
    professor: toPersonCard(professor),
    application: application
      ? { state: isOverdue ? 'closed' : application.state, answers: application.answers }
      : null,
  };
}

/** Omits the openings that `student` may not see. Profiles are read anew, so no index lags. */
export async function getStudentViews(
  student: Profile,
  openings: Opening[],
  now: Date,
): Promise<OpeningView[]> {
  if (student.role !== 'student' || openings.length === 0) return [];
  const openingIds = openings.map(({ id }) => id);
  const professorIds = openings.map(({ professorId }) => professorId);
  const [counterparts, applications] = await Promise.all([
    readCounterparts(student.userId, professorIds),
    readQuery(queryApplicationsBy(student.userId).where('openingId', 'in', openingIds)),
  ]);
  const visibleProfessors = counterparts
    .filter(({ profile, isBlocked }) => canSee(student, profile, { isBlocked, now }))
    .map(({ profile }) => profile);
  return openings.flatMap((opening) => {
    const professor = visibleProfessors.find(({ userId }) => userId === opening.professorId);
    if (!professor) return [];
    const application = applications.find(({ openingId }) => openingId === opening.id);
    const isRecruiting = isVerifiedProfessor(professor) && isSuggestible(professor, now);
    return application || isRecruiting
      ? toOpeningView(opening, { professor, application, now })
      : [];
  });
}

export async function getOpeningView(
  viewer: Profile,
  openingId: string,
  now: Date,
): Promise<OpeningView> {
  const opening = await findOpening(openingId);
  if (!opening) throw new ApiError('not_found');
  if (opening.professorId === viewer.userId)
    return toOpeningView(opening, { professor: viewer, now });
  const [view] = await getStudentViews(viewer, [opening], now);
  if (!view) throw new ApiError('not_found');
  return view;
}
