import { hash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as URL-safe text. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The database stores only this hash, so a leaked backup holds no usable token. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
