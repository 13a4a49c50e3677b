import { normalizeDigits } from '@carrel/common/text';

const CONTACT_PLACEHOLDER = '[contact]';

// prettier-ignore
const CONTACT_LABELS = [
  'address', 'home address', 'date of birth', 'dob', 'born', 'skype', 'wechat', 'telegram', 'discord',
  'instagram', 'snapchat', 'twitter', 'linkedin', 'github', 'adresse', 'anschrift', 'adres', 'dirección',
  'endereço', 'indirizzo', 'alamat', 'địa chỉ', 'адрес', 'العنوان', 'آدرس', 'כתובת', 'पता', '地址', '住址',
  '微信', '住所', '現住所', '生年月日', '주소',
];

// Quantifiers are bounded, or anchored by a lookbehind, so that matching takes linear time.
const CONTACT_PATTERNS = {
  labelledValue: new RegExp(
    `(?<=(?:^|[\\t|•·] ?)(?:${CONTACT_LABELS.join('|')}) ?[:：\\t][ \\t]?)[^\\s|•·][^\\n\\t|•·]*`,
    'gimu',
  ),
  email:
    /[\p{sc=Latin}\d._%+'-]{1,64}(?:@| ?[([]at[)\]] ?)[\p{sc=Latin}\d-]{1,63}(?:\.[a-z\d-]{1,63}){1,5}/giu,
  url: /(?:https?:\/\/|www\.)[^\s|,;)，。]+/gi,
  // The suffix is case-sensitive, which keeps "ASP.NET/C#".
  urlWithoutScheme:
    /(?<![\w.-])[\w.-]+\.(?:(?:com|org|net|io|me|dev|edu|ee|gg)\/[^\s|,;)，。]+|(?:github\.io|me|dev)\b)/g,
  handle: /(?<![\w.])@[a-z_][\w.]{2,30}/gi,
  numberThenStreet:
    /\b\d{1,5}[A-Za-z]?,? (?:[\p{Lu}\d][\p{L}.'-]{0,20} ){1,3}(?:Street|St|Road|Rd|Avenue|Ave|Boulevard|Blvd|Lane|Ln|Drive|Dr|Way|Court|Close|Place|Terrace)\b(?! \p{Ll})[^\n\t|•·]{0,60}/gu,
  streetThenNumber:
    /(?:\p{Lu}[\p{L}-]{2,30} ?(?:[Ss]traße|[Ss]trasse|[Ss]tr\.|weg|gasse|straat|gatan|vej)|\b(?:Calle|Avenida|Rua|Viale|Jalan|ul\.) [\p{L} .]{2,30},?) \d[^\n\t|•·]{0,60}/gu,
  frenchStreet: /\b\d{1,4},? (?:rue|avenue|boulevard|allée|chemin) [^\n\t|•·]{1,60}/giu,
  japanesePostalAddress: /〒[^\n\t|•·]{1,60}/g,
};

const PHONE_CANDIDATE = /(?<![\p{Sc}\p{Nd}])\(?\+?\p{Nd}(?:[ ()./\p{Pd}]{0,3}\p{Nd}){6,}/gu;
const YEAR = /^(?:19|20)\d\d$/;
const AMOUNT = /^\(?[1-9]\d{0,2}(?:[ .]\d{3})*[ .]000$|^\d{1,3}0{5,}$/;
const DECIMALS = /^\(?\d+\.\d+[^\d.]+\d+\.\d+$/;

function isPhoneNumber(candidate: string): boolean {
  const text = normalizeDigits(candidate);
  if (text.includes('+')) return true;
  const longGroups = text.match(/\d{3,}/g) ?? [];
  const isDate = longGroups.length > 0 && longGroups.every((group) => YEAR.test(group));
  return !isDate && !AMOUNT.test(text) && !DECIMALS.test(text);
}

/** Replaces e-mail addresses, links, handles, postal addresses and phone numbers. */
export function redactContacts(text: string): string {
  return Object.values(CONTACT_PATTERNS)
    .reduce((result, pattern) => result.replace(pattern, CONTACT_PLACEHOLDER), text)
    .replace(PHONE_CANDIDATE, (candidate) =>
      isPhoneNumber(candidate) ? CONTACT_PLACEHOLDER : candidate,
    );
}
