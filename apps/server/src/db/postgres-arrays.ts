import pg from 'pg';

// The driver sends a Buffer in PostgreSQL's binary form, which neither side has to print or parse.

const HEAD_BYTES = 20;
const VALUE_BYTES = 8;
const NULL_LENGTH = -1;
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);

function arrayOf<Value>(
  type: number,
  values: (Value | null)[],
  write: (view: DataView, at: number, value: Value) => void,
): Buffer {
  const bytes = Buffer.allocUnsafe(HEAD_BYTES + values.length * (4 + VALUE_BYTES));
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  // One dimension, may hold nulls, the items' type, how many, and the first one's subscript.
  [1, 1, type, values.length, 1].forEach((field, index) => view.setInt32(4 * index, field));
  let at = HEAD_BYTES;
  for (const value of values) {
    view.setInt32(at, value === null ? NULL_LENGTH : VALUE_BYTES);
    at += 4;
    if (value === null) continue;
    write(view, at, value);
    at += VALUE_BYTES;
  }
  return bytes.subarray(0, at);
}

/** A parameter of type `float8[]`. */
export function floatArray(values: (number | null)[]): Buffer {
  return arrayOf(pg.types.builtins.FLOAT8, values, (view, at, value) => view.setFloat64(at, value));
}

/** A parameter of type `timestamptz[]`, whose items count microseconds. */
export function timeArray(times: string[]): Buffer {
  return arrayOf(pg.types.builtins.TIMESTAMPTZ, times, (view, at, time) =>
    view.setBigInt64(at, BigInt(Date.parse(time) - POSTGRES_EPOCH_MS) * 1000n),
  );
}
