import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { outside } from '../harness/outside.ts';
import { os, type Device } from './device.ts';
import type { Untyped } from '../harness/untyped.ts';

/** expo-sqlite over a real SQLite file. As there, a transaction is not isolated on its connection. */
export function sqlite(device: Device) {
  return {
    async openDatabaseAsync(name: string) {
      const db = new outside.Database(join(device.folder, 'documents', name));
      device.events.once('killed', () => db.close());
      const run = async (work: () => unknown) => (db.open ? work() : new Promise(() => undefined));
      const execAsync = (sql: string) => run(() => db.exec(sql));
      return {
        execAsync,
        getAllAsync: (sql: string, values: unknown[]) => run(() => db.prepare(sql).all(...values)),
        runAsync: (sql: string, values: unknown[]) =>
          run(() => {
            if (device.diskFull) throw new Error('database or disk is full');
            return db.prepare(sql).run(...values);
          }),
        async withTransactionAsync(task: () => Promise<void>) {
          try {
            await execAsync('BEGIN');
            await task();
            await execAsync('COMMIT');
          } catch (error) {
            await execAsync('ROLLBACK');
            throw error;
          }
        },
      };
    },
  };
}

export function keyValueStore({ preferences }: Device) {
  const store = {
    getItemSync: (key: string) => preferences.get(key) ?? null,
    setItemSync: (key: string, value: string) => void preferences.set(key, value),
    removeItemSync: (key: string) => preferences.delete(key),
  };
  return { __esModule: true, default: store };
}

export function secureStore(device: Device) {
  const WHEN_UNLOCKED = 5;
  const checked = (key: string) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    return key;
  };
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    async getItemAsync(key: string) {
      const item = device.keychain.get(checked(key));
      if (os === 'ios' && device.locked && item?.accessible === WHEN_UNLOCKED) {
        throw new Error('User interaction is not allowed');
      }
      return item?.value ?? null;
    },
    async setItemAsync(key: string, value: string, options?: { keychainAccessible?: number }) {
      const accessible = options?.keychainAccessible ?? WHEN_UNLOCKED;
      device.keychain.set(checked(key), { value, accessible });
    },
    deleteItemAsync: async (key: string) => void device.keychain.delete(checked(key)),
  };
}

export const pathOf = (uri: string) => uri.replace('file://', '');

const capitalised = (name: string) => name.replace(/\b\w/g, (letter) => letter.toUpperCase());

/** expo-file-system over a real folder. */
export function fileSystem(device: Device) {
  class File {
    path: string;

    constructor(...parts: (string | { uri: string })[]) {
      const uris = parts.map((part) => (typeof part === 'string' ? part : part.uri));
      if (!uris[0].startsWith('file://')) throw new Error('URI is not absolute');
      this.path = join(...uris.map(pathOf));
    }

    get uri() {
      return `file://${this.path}`;
    }
    get name() {
      return basename(this.path);
    }
    get exists() {
      return fs.existsSync(this.path);
    }
    async bytes() {
      return new Uint8Array(fs.readFileSync(this.path));
    }
    create({ intermediates = false, overwrite = false } = {}) {
      if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
      fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
    }
    write(bytes: Uint8Array) {
      fs.writeFileSync(this.path, device.diskFull ? bytes.subarray(0, 100) : bytes);
      if (device.diskFull) throw new Error('No space left on device');
    }
    /** Throws when the file is missing. */
    delete() {
      fs.unlinkSync(this.path);
    }
    async move(to: File, { overwrite = false } = {}) {
      if (to.exists && !overwrite) throw new Error('Destination already exists');
      fs.renameSync(this.path, to.path);
    }
    async upload(url: string, { httpMethod = 'POST', headers, signal, onProgress }: Untyped) {
      const body = fs.readFileSync(this.path);
      const reply = await fetch(url, { method: httpMethod, headers, body, signal });
      onProgress?.({ bytesSent: body.length, totalBytes: body.length });
      const named = [...reply.headers].map(([name, value]) => [
        os === 'ios' ? capitalised(name) : name,
        value,
      ]);
      return { status: reply.status, body: await reply.text(), headers: Object.fromEntries(named) };
    }
  }

  class Directory extends File {
    create({ idempotent = false }: Untyped = {}) {
      if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
    }
    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  }

  const Paths = {
    document: { uri: `file://${device.folder}/documents/` },
    cache: { uri: `file://${device.folder}/cache/` },
    get availableDiskSpace() {
      return device.diskFull ? 0 : 8e9;
    },
  };
  return { Directory, File, Paths };
}
