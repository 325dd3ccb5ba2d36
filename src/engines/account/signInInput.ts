import { z } from 'zod/v3';

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.string().max(MAX_EMAIL_LENGTH).email();

/** The zero-width and direction marks that come with pasted text. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Returns the form in which the server knows the address. */
export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase();
}

export function isValidEmail(text: string): boolean {
  return emailSchema.safeParse(normalizeEmail(text)).success;
}

/** Returns the code after an edit. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isAppendedCode =
    digits.startsWith(previousCode) && digits.length >= previousCode.length + CODE_LENGTH;
  return digits.slice(isAppendedCode ? previousCode.length : 0).slice(0, CODE_LENGTH);
}
