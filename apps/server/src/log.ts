import { destination, pino, type DestinationStream, type Logger } from 'pino';

/** A database error's other fields quote the row, which may hold an address or a phone number. */
function withoutValues({ name, code, stack }: NodeJS.ErrnoException): object {
  return { name, code, stack };
}

/** Logs go to stderr, so that a command's output stays its own. */
export function createLog(level: string, to: DestinationStream = destination(2)): Logger {
  return pino({ level, serializers: { err: withoutValues } }, to);
}
