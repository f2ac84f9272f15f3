import pg from 'pg';
import { PIPELINED_MARK } from './prepared.ts';

type Result = Pick<pg.QueryResult, 'command' | 'rows'>;
export type Send = (text: string, values: unknown[]) => Promise<Result>;

/** A statement that its connection has prepared, with its values. */
type Bound = Required<Pick<pg.BindConfig, 'statement' | 'values' | 'valueMapper'>>;

const UNREAD: Result = { command: '', rows: [] };
const { prepareValue } = (pg as unknown as { utils: { prepareValue: Bound['valueMapper'] } }).utils;

/** Has `query` send the others ahead of itself. PostgreSQL answers all at once, and stops at a failure. */
function sendBehind(others: Bound[], query: pg.Query): void {
  const submit = query.submit.bind(query);
  Object.assign(query, { queryMode: 'extended' }).submit = (connection) => {
    connection.stream.cork();
    for (const other of others) {
      connection.bind(other, true);
      connection.execute(null, true);
    }
    const result = submit(connection);
    connection.stream.uncork();
    return result;
  };
}

/**
 * A round trip costs more than most statements do. So `begin` and a transaction's writes marked
 * `PIPELINED` are held back: they travel with the next statement, which answers for them. The
 * driver prepares only that one, so each goes alone the first time.
 */
export function pipelining(
  client: pg.PoolClient,
  nameOf: (text: string, values: unknown[]) => string | undefined,
  explain: (error: Error) => Error,
): Send {
  const preparedAs = new Map<string, string>();
  let held: Bound[] = [];
  let isInTransaction = false;

  return (text, values) => {
    if (text === 'begin') isInTransaction = true;
    else if (text === 'commit' || text === 'rollback') isInTransaction = false;
    const statement = preparedAs.get(text);
    if (statement && isInTransaction && (text === 'begin' || text.endsWith(PIPELINED_MARK))) {
      held.push({ statement, values: values as Bound['values'], valueMapper: prepareValue });
      return Promise.resolve(UNREAD);
    }
    const ahead = text === 'rollback' ? [] : held;
    held = [];
    const name = statement ?? nameOf(text, values);
    return new Promise((resolve, reject) => {
      // Given as an object, the query would be cloned through its property descriptors.
      const query = new pg.Query(text, values, (error, results: Result | Result[]) => {
        if (error) return reject(explain(error));
        if (name) preparedAs.set(text, name);
        resolve(Array.isArray(results) ? (results.at(-1) ?? UNREAD) : results);
      });
      if (ahead.length > 0) sendBehind(ahead, query);
      client.query(Object.assign(query, { name }));
    });
  };
}
