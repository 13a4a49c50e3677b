import {
  closeOpeningEndpoint,
  declineApplicationEndpoint,
  getOpeningEndpoint,
  listApplicantsEndpoint,
  listAppliedOpeningsEndpoint,
  listPostedOpeningsEndpoint,
  listRankedOpeningsEndpoint,
  postOpeningEndpoint,
  withdrawApplicationEndpoint,
} from '@carrel/common/api/openings';
import {
  acceptApplicant,
  applyToOpening,
  buildNewOpening,
  toApplicationReference,
} from '../openings';
import type { Participants } from './participants';

/** Leaves an accepted, a declined, a withdrawn and a pending application. */
export async function exerciseOpenings({ student, professor }: Participants) {
  async function postAndApply() {
    const reference = await professor.call(postOpeningEndpoint, buildNewOpening());
    await applyToOpening(student, reference.openingId);
    return reference;
  }

  const accepted = await postAndApply();
  await acceptApplicant({ ...accepted, professor, student });

  const declined = await postAndApply();
  await professor.call(
    declineApplicationEndpoint,
    toApplicationReference({ ...declined, student }),
  );
  await professor.call(closeOpeningEndpoint, declined);

  await student.call(withdrawApplicationEndpoint, await postAndApply());

  const pending = await postAndApply();
  await student.call(getOpeningEndpoint, pending);
  await student.call(listRankedOpeningsEndpoint, {});
  await student.call(listAppliedOpeningsEndpoint, {});
  await professor.call(listPostedOpeningsEndpoint, {});
  await professor.call(listApplicantsEndpoint, pending);
}
