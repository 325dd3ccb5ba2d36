import { createHmac, hash } from 'node:crypto';

/** Tokens are random and long, so an unkeyed hash cannot be reversed by search. */
export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** `label` separates the uses of `secret`; JSON keeps the boundaries between `values`. */
export function computeHmac(secret: string, label: string, ...values: string[]): Buffer {
  return createHmac('sha256', secret)
    .update(JSON.stringify([label, ...values]))
    .digest();
}

export function hashEmail(secret: string, email: string): string {
  return computeHmac(secret, 'email', email).toString('hex');
}
