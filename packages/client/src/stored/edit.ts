import type { Snapshot, Table, Tables } from './tables.ts';

/** Changes on their way to disk. A table is copied when first changed, so snapshots never move. */
export class Edit {
  /** The new value by `table/id`; undefined deletes. */
  readonly changed = new Map<string, unknown>();
  private readonly copied = new Set<keyof Snapshot>();

  /** `data` shows this edit's own changes as they are made. */
  constructor(public data: Snapshot) {}

  put<T extends Table>(table: T, id: string, value: Tables[T]): void {
    this.changed.set(`${table}/${id}`, value);
    this.writable(table).set(id, value);
    this.clearUnreadable(`${table}/${id}`);
  }

  remove(table: Table, id: string): void {
    if (!this.data[table].has(id)) return;
    this.changed.set(`${table}/${id}`, undefined);
    this.writable(table).delete(id);
  }

  removeUnreadable(key: string): void {
    if (this.clearUnreadable(key)) this.changed.set(key, undefined);
  }

  private clearUnreadable(key: string): boolean {
    return this.data.unreadable.has(key) && this.writable('unreadable').delete(key);
  }

  private writable(table: keyof Snapshot): Map<string, unknown> {
    if (!this.copied.has(table)) {
      this.copied.add(table);
      this.data = { ...this.data, [table]: new Map<string, unknown>(this.data[table]) };
    }
    return this.data[table] as Map<string, unknown>;
  }
}
