import { hash } from 'node:crypto';

/** SHA-256. Enough to store a random secret, never a password. */
export function digest(content: string | Buffer): string {
  return hash('sha256', content, 'hex');
}
