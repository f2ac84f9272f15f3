import type { Changes, Ports } from '../ports.ts';
import { Edit } from './edit.ts';
import {
  cacheTables,
  decodeRecord,
  emptySnapshot,
  encodeRecord,
  isWork,
  type Snapshot,
} from './tables.ts';

export const NOT_SAVED = { ok: false, code: 'not_saved' } as const;

/** One technician's data on this phone. Memory never shows what the disk does not hold. */
export interface LocalData {
  current(): Snapshot;
  /**
   * Runs `change` on the latest data, other tabs' writes included, then saves all of it or none.
   * Gives `NOT_SAVED` when storage is full or the technician has signed out.
   */
  commit<T>(change: (edit: Edit) => T): Promise<T | typeof NOT_SAVED>;
  /** Takes in what other tabs wrote. */
  catchUp(): Promise<void>;
  onChange(listener: (data: Snapshot, before: Snapshot) => void): void;
  close(): void;
}

/** Counts commits, so that a tab can tell cheaply whether another has written. */
const REVISION = 'revision';

function decodeAll(entries: [string, string][], prefix: string, before: Snapshot): Snapshot {
  const tables = emptySnapshot() as unknown as Record<string, Map<string, unknown> | undefined>;
  const held = before as unknown as typeof tables;
  for (const [storageKey, text] of entries) {
    const key = storageKey.slice(prefix.length);
    const [table = '', id = ''] = key.split('/');
    // An unchanged record stays the same object, so nothing is redrawn for it.
    const known = held[table]?.get(id);
    const value = known && encodeRecord(known) === text ? known : decodeRecord(table, text);
    if (value !== undefined) tables[table]?.set(id, value);
    else if (isWork(table)) tables.unreadable?.set(key, text);
  }
  return tables as unknown as Snapshot;
}

export function eraseCache(edit: Edit): void {
  for (const table of cacheTables) {
    for (const id of [...edit.data[table].keys()]) edit.remove(table, id);
  }
}

export async function openLocalData(
  { storage, reportError }: Ports,
  server: string,
  technicianId: string,
): Promise<LocalData> {
  const prefix = `${encodeURIComponent(server)}/${technicianId}/`;
  const listeners: Parameters<LocalData['onChange']>[0][] = [];
  let data = emptySnapshot();
  let revision = -1;
  let closed = false;

  function publish(next: Snapshot): void {
    const before = data;
    data = next;
    for (const listener of listeners) listener(next, before);
  }

  async function reloadIfBehind(): Promise<void> {
    const stored = Number((await storage.read(prefix + REVISION))[0]?.[1]) || 0;
    if (stored === revision) return;
    const entries = await storage.read(prefix);
    revision = stored;
    publish(decodeAll(entries, prefix, data));
  }

  async function save(edit: Edit): Promise<boolean> {
    const changes: Changes = { [prefix + REVISION]: String(revision + 1) };
    for (const [key, value] of edit.changed) {
      changes[prefix + key] = value === undefined ? null : encodeRecord(value);
    }
    try {
      await storage.write(changes);
    } catch {
      return false;
    }
    revision += 1;
    publish(edit.data);
    return true;
  }

  const catchUp = (): Promise<void> => storage.exclusively(prefix, reloadIfBehind);
  await catchUp();
  const stopListening = storage.onForeignWrite((keys) => {
    if (keys.includes(prefix + REVISION)) catchUp().catch(reportError);
  });

  return {
    current: () => data,
    catchUp,
    commit: (change) =>
      storage.exclusively(prefix, async () => {
        if (closed) return NOT_SAVED;
        await reloadIfBehind();
        const edit = new Edit(data);
        const result = change(edit);
        if (edit.changed.size === 0) return result;
        // After a sign-out, in this tab or another, a late reply must not bring orders back.
        if (data.me.size === 0 && edit.data.me.size === 0) return NOT_SAVED;
        return (await save(edit)) ? result : NOT_SAVED;
      }),
    onChange: (listener) => listeners.push(listener),
    close() {
      closed = true;
      stopListening();
    },
  };
}
