import type { PasswordHasher } from '../auth/password-hasher.ts';
import type { Ids } from '../context.ts';
import { digest } from '../digest.ts';
import type { PhotoStore } from '../storage/photo-store.ts';

/** The same seed gives the same ids. */
export function seededIds(seed: number | string): Ids {
  let count = 0;
  const next = (): string => digest(`${seed} ${count++}`);
  return {
    secret: next,
    uuid: () => next().replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}

export const cheapHasher: PasswordHasher = {
  hash: (password) => Promise.resolve(digest(password)),
  verify: (hashed, password) => Promise.resolve(hashed === digest(password)),
};

export function memoryPhotoStore(): PhotoStore & { files: Map<string, Buffer> } {
  const files = new Map<string, Buffer>();
  return {
    files,
    put: (path, bytes) => Promise.resolve(void files.set(path, bytes)),
    get: (path) => Promise.resolve(files.get(path) ?? null),
    copy(from, to) {
      const bytes = files.get(from);
      if (bytes) files.set(to, bytes);
      return Promise.resolve(bytes !== undefined);
    },
    remove: (path) => Promise.resolve(void files.delete(path)),
    async *list(folder) {
      for (const path of files.keys()) {
        if (path.startsWith(`${folder}/`)) yield { path, writtenAt: 0 };
      }
    },
  };
}
