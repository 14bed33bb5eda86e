import { hash } from 'node:crypto';

/** Returns the SHA-256 digest of `data` in base64url. */
export function computeHash(data: string | Buffer): string {
  return hash('sha256', data, 'base64url');
}
