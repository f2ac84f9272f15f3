import type pg from 'pg';
import { PIPELINED_MARK } from './prepared.ts';

type Result = Pick<pg.QueryResult, 'command' | 'rows'>;
export type Send = (text: string, values: unknown[]) => Promise<Result>;

const UNREAD: Result = { command: '', rows: [] };
const ENDS_TRANSACTION = /^(?:commit|rollback)$/;

/**
 * A round trip costs more than most statements do. So `begin` and writes marked `PIPELINED` are
 * not waited for: they share a packet with the next statement, which answers for them.
 */
export function pipelining({ connection: { stream } }: pg.PoolClient, send: Send): Send {
  let unanswered: Promise<Result>[] = [];
  let state: 'idle' | 'beginning' | 'open' = 'idle';

  function write(text: string, values: unknown[]): void {
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    const result = send(text, values);
    // Its failure is thrown by `answers`.
    result.catch(() => undefined);
    unanswered.push(result);
  }

  /** The last statement's result, or the first failure, once the connection has nothing under way. */
  async function answers(): Promise<Result> {
    const asked = unanswered;
    unanswered = [];
    let last = UNREAD;
    for (const answer of await Promise.allSettled(asked)) {
      if (answer.status === 'rejected') throw answer.reason;
      last = answer.value;
    }
    return last;
  }

  return async (text, values) => {
    if (state === 'idle' && text !== 'begin') return send(text, values);
    if (state === 'beginning') {
      state = 'open';
      // Were `begin` to fail, a write sent behind it would commit alone.
      if (!text.startsWith('select') && text !== 'rollback') await answers();
    }
    write(text, values);
    if (text === 'begin') state = 'beginning';
    else if (ENDS_TRANSACTION.test(text)) state = 'idle';
    return text === 'begin' || text.endsWith(PIPELINED_MARK) ? UNREAD : answers();
  };
}
