import { leaderboardEndpoint, setListingEndpoint } from '@carrel/common/api/progress';
import { grantAwards } from '../progress';
import type { Participants } from './participants';

export async function exerciseProgress({ student, professor }: Participants) {
  await grantAwards(student, 'coachSession');
  await grantAwards(professor, 'coachSession');
  await student.call(setListingEndpoint, { isListed: false });
  await student.call(setListingEndpoint, { isListed: true });
  await student.call(leaderboardEndpoint, { period: 'week', scope: 'world' });
  await professor.call(leaderboardEndpoint, { period: 'allTime', scope: 'university' });
}
