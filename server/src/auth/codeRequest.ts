import type { CodePurpose, HashedCode } from './codeRules.js';
import { computeHmac } from './hashing.js';

export interface CodeRequest {
  email: string;
  ip: string;
  purpose: CodePurpose;
}

export function hashCode(
  secret: string,
  { email, purpose }: CodeRequest,
  code: string,
): HashedCode {
  return { hash: computeHmac(secret, 'code', purpose, email, code).toString('hex'), purpose };
}
