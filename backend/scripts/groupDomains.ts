import { isUniversityWord, splitWords } from '../src/models/universityNames';

export interface DomainEntry {
  domain: string;
  /** Empty for a suffix that names no country, such as .org. */
  countryCode: string;
  names: [string, ...string[]];
}

const GENERIC_WORD =
  /^(applied|college|engineer|institut|manag|na[ct]ional|school|scien|state|tec)/;

// Captures "agh" in agh.edu.pl. The first label of a subdomain or a city's domain identifies nothing.
const REGISTERED_LABEL = /^([^.]+)(\.(ac|co|com|edu|gov|net|org))?\.[^.]+$/;

/** "cs.ox.ac.uk" gives "ox.ac.uk", "ac.uk" and "uk". */
function listParentDomains(domain: string): string[] {
  const labels = domain.split('.');
  return labels.slice(1).map((_label, index) => labels.slice(index + 1).join('.'));
}

function isDistinctiveWord(word: string): boolean {
  return !isUniversityWord(word) && !GENERIC_WORD.test(word);
}

/** Entries that share a key belong to one institution. */
function listIdentityKeys({ domain, countryCode, names }: DomainEntry): string[] {
  const label = REGISTERED_LABEL.exec(domain)?.[1];
  const nameWords = splitWords(names[0]);
  // The second line is usually the English name, but can also be an address or a remark.
  const aliasWords = splitWords(names[1] ?? '');
  const keys = [`country ${countryCode}, name ${nameWords.join(' ')}`];
  if (aliasWords.some(isUniversityWord) && aliasWords.some(isDistinctiveWord))
    keys.push(`country ${countryCode}, name ${aliasWords.join(' ')}`);
  if (label) {
    keys.push(`label ${label}, name ${nameWords.join(' ')}`);
    for (const word of nameWords.filter(isDistinctiveWord))
      keys.push(`country ${countryCode}, label ${label}, word ${word}`);
  }
  return keys;
}

/** Returns one group of entries per institution. */
export function groupDomains(entries: DomainEntry[]): DomainEntry[][] {
  const groupsByDomain = new Map(entries.map((entry) => [entry.domain, [entry]]));

  function mergeGroups(firstDomain: string, secondDomain: string): void {
    const firstGroup = groupsByDomain.get(firstDomain);
    const secondGroup = groupsByDomain.get(secondDomain);
    if (!firstGroup || !secondGroup || firstGroup === secondGroup) return;
    firstGroup.push(...secondGroup);
    for (const { domain } of secondGroup) groupsByDomain.set(domain, firstGroup);
  }

  const domainsByKey = new Map<string, string>();
  const nationalDomainsByName = new Map<string, string>();
  for (const entry of entries) {
    for (const parentDomain of listParentDomains(entry.domain))
      mergeGroups(parentDomain, entry.domain);
    for (const key of listIdentityKeys(entry)) {
      mergeGroups(domainsByKey.get(key) ?? entry.domain, entry.domain);
      domainsByKey.set(key, entry.domain);
    }
    if (entry.countryCode) nationalDomainsByName.set(entry.names[0], entry.domain);
  }
  for (const { domain, countryCode, names } of entries)
    if (!countryCode) mergeGroups(nationalDomainsByName.get(names[0]) ?? domain, domain);
  return [...new Set(groupsByDomain.values())];
}
