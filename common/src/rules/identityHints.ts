import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js';
import { LinkifyIt } from 'linkify-it';
import { foldForSearch, normalizeDigits } from '../text';

export type IdentityHint = 'email' | 'phone' | 'handle' | 'profileLink' | 'realName';

interface Sender {
  realName: string;
  /** ISO 3166 code used to parse phone numbers that lack a country prefix. */
  countryCode: string | null;
}

// prettier-ignore
const PROFILE_HOSTS = [
  'instagram.com', 'facebook.com', 'fb.com', 'fb.me', 'm.me', 'linkedin.com', 'x.com', 'twitter.com',
  'tiktok.com', 'snapchat.com', 't.me', 'wa.me', 'whatsapp.com', 'signal.me', 'line.me', 'discord.gg',
  'discord.com', 'threads.net', 'bsky.app', 'vk.com', 'weibo.com', 'linktr.ee', 'orcid.org',
];
const PROFILE_PATH = /\/(@|u\/|user\/|profile\/|citations\?user=)|git(hub|lab)\.com\/[\w-]+\/?$/;
const SPELLED_OUT_EMAIL = /\w\s*[([]at[)\]]\s*\w|\w at [\w-]+ dot [a-z]{2,3}\b/;
const AT_HANDLE = /(^|[\s(:])@[a-z_][\w.]{2,}(?![\w./(])/;
const NAMED_HANDLE =
  /\b(insta(gram)?|ig|snap(chat)?|telegram|discord|tiktok|wechat|whatsapp)(\s*[:=]\s*\w{3}|\s+(is\s+)?[a-z]+([_\d]|[.#]\w))|\bmy (insta(gram)?|ig|snap(chat)?|telegram|discord|tiktok|wechat) is \w{3}/;
const DATE_OR_YEAR_RANGE =
  /\b((19|20)\d\d[-./]\d\d?[-./]\d\d?|\d\d?[-./]\d\d?[-./](19|20)\d\d|(19|20)\d\d ?[-–/] ?(19|20)\d\d)\b/g;
// Catches national numbers from a country other than the device's.
const PHONE_LIKE_DIGITS = /(^|[^\w.,/=-])(\d{9,11}|\d{3}\)?[ -]\d{3}[ -](?!000)\d{3,4})(?![\w-])/;
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\u1100-\u11ff]/;
const NAME_PARTICLES = new Set(['van', 'von', 'der', 'den', 'del', 'dos', 'das', 'bin', 'the']);

const linkify = new LinkifyIt({ fuzzyLink: true }).tlds(['app'], true);

function isProfileLink(url: string): boolean {
  const [host = ''] = url.replace(/^\w*:?\/\//, '').split(/[/?#:]/);
  const isProfileHost = PROFILE_HOSTS.some((name) => host === name || host.endsWith(`.${name}`));
  return isProfileHost || PROFILE_PATH.test(url);
}

function hasPhoneNumber(text: string, countryCode: string | null): boolean {
  const textWithoutDates = text.replace(DATE_OR_YEAR_RANGE, 'date');
  const defaultCountry = countryCode && isSupportedCountry(countryCode) ? countryCode : undefined;
  const numbers = findPhoneNumbersInText(textWithoutDates, { defaultCountry });
  // Some numbering plans allow 4 to 6 digits, which would flag years and course codes.
  const hasFullNumber = numbers.some(({ number }) => number.nationalNumber.length >= 7);
  return hasFullNumber || PHONE_LIKE_DIGITS.test(textWithoutDates);
}

function splitWords(text: string): string[] {
  return text.split(/[^\p{L}\p{M}]+/u).filter(Boolean);
}

function hasRealName(text: string, realName: string): boolean {
  const nameParts = splitWords(foldForSearch(realName));
  if (nameParts.length === 0) return false;
  const words = splitWords(text);
  if (` ${words.join(' ')} `.includes(` ${nameParts.join(' ')} `)) return true;
  return nameParts.some((part) =>
    UNSPACED_SCRIPT.test(part)
      ? part.length >= 2 && text.includes(part)
      : part.length >= 3 && !NAME_PARTICLES.has(part) && words.includes(part),
  );
}

/** Returns the first kind of identifying detail that `rawText` contains, or null. */
export function findIdentityHint(rawText: string, sender: Sender): IdentityHint | null {
  const text = normalizeDigits(foldForSearch(rawText));
  const links = linkify.match(text) ?? [];
  if (links.some((link) => link.schema === 'mailto:') || SPELLED_OUT_EMAIL.test(text))
    return 'email';
  if (links.some((link) => isProfileLink(link.url))) return 'profileLink';
  const textWithoutLinks = links.reduce((rest, link) => rest.replace(link.raw, 'link'), text);
  if (hasPhoneNumber(textWithoutLinks, sender.countryCode)) return 'phone';
  if (AT_HANDLE.test(text) || NAMED_HANDLE.test(text)) return 'handle';
  return hasRealName(text, sender.realName) ? 'realName' : null;
}
