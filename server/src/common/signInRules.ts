// The app imports this module too, so it imports nothing.

export const CODE_LENGTH = 6;
export const CODE_TTL_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;

const ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const DOMAIN_LABEL = '[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?';
const TOP_LEVEL_DOMAIN = '[a-z][a-z0-9-]{0,61}[a-z0-9]';
/** RFC 5322's dot-atom at a host name. */
const EMAIL_PATTERN = new RegExp(
  `^${ATOM}(?:\\.${ATOM})*@(?:${DOMAIN_LABEL}\\.)+${TOP_LEVEL_DOMAIN}$`,
);

/** The soft hyphen, and the zero-width and direction marks that come with pasted text. */
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Folds full-width characters and removes invisible ones. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '');
}

/** Returns the form in which the address is stored. A phone's keyboard curls its apostrophe. */
export function normalizeEmail(text: string): string {
  return normalizeText(text)
    .replace(/\u2019/g, "'")
    .trim()
    .toLowerCase();
}

export function isValidEmail(text: string): boolean {
  const email = normalizeEmail(text);
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}
