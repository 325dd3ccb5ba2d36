import { CODE_LENGTH, normalizeText } from '../../../server/src/common/signInRules';

/** Returns the code after an edit. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = normalizeText(text).replace(/\D/g, '');
  const isAppendedCode =
    digits.startsWith(previousCode) && digits.length >= previousCode.length + CODE_LENGTH;
  return digits.slice(isAppendedCode ? previousCode.length : 0).slice(0, CODE_LENGTH);
}
