import { hash, verify } from '@node-rs/argon2';

export interface PasswordHasher {
  hash(password: string): Promise<string>;
  /** With no hash it says no, and takes as long as it does with one. */
  verify(hashed: string | undefined, password: string): Promise<boolean>;
}

/** The library's defaults are Argon2id with 19 MiB and 2 passes. */
export const argon2Hasher: PasswordHasher = {
  hash: (password) => hash(password),
  verify: (hashed, password) =>
    hashed ? verify(hashed, password) : hash(password).then(() => false),
};
