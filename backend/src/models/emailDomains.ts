import { ApiError } from '@carrel/common/api/endpoint';
import { memoize } from '../utils/memoize';
import { findUniversity } from './universities';

/** Alumni domains, and domains that give addresses to anyone. */
const loadUntrustedDomains = memoize(async () => {
  const table = await import('../../generated/untrustedDomains.json', { with: { type: 'json' } });
  return table.default;
});

function isWithinDomains(domain: string, parentDomains: string[]): boolean {
  return parentDomains.some((parent) => domain === parent || domain.endsWith(`.${parent}`));
}

async function listUniversityDomains(universityId: string): Promise<string[]> {
  return (await findUniversity(universityId))?.domains ?? [];
}

export async function listTrustedDomains(universityId: string): Promise<string[]> {
  const untrustedDomains = await loadUntrustedDomains();
  const domains = await listUniversityDomains(universityId);
  return domains.filter((domain) => !isWithinDomains(domain, untrustedDomains));
}

/** Throws unless the lower-case `email` proves current affiliation with `universityId`. */
export async function assertUniversityAddress(email: string, universityId: string): Promise<void> {
  const domain = email.slice(email.lastIndexOf('@') + 1);
  if (!isWithinDomains(domain, await listUniversityDomains(universityId)))
    throw new ApiError('email_domain_mismatch');
  if (isWithinDomains(domain, await loadUntrustedDomains()))
    throw new ApiError('email_domain_untrusted');
}
