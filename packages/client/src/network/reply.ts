import {
  HOUR_MS,
  problemSchema,
  SECOND_MS,
  type Problem,
  type ProblemCode,
} from '@field-repair/core';
import type * as z from 'zod';
import type { HttpReply } from '../ports.ts';

export interface Failure {
  ok: false;
  /** `unreachable`: no reply, or one that was not the server's. */
  code: ProblemCode | 'unreachable';
  problem?: Problem;
  retry_after_ms?: number;
}

export type Reply<T> = { ok: true; value: T } | Failure;

export const UNREACHABLE: Failure = { ok: false, code: 'unreachable' };

const NO_VERDICT: ReadonlySet<Failure['code']> = new Set([
  'unreachable',
  'unavailable',
  'internal',
  'rate_limited',
  'unauthorized',
  'account_not_active',
]);

/** Whether the server judged the request itself, so that sending it again cannot help. */
export function isFinal(failure: Failure): boolean {
  return !NO_VERDICT.has(failure.code);
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Reads a reply known to be the server's. One with no body (204, 304) reads as undefined. */
export function readReply<T>(reply: HttpReply, schema: z.ZodType<T>): Reply<T> {
  const body = parseJson(reply.text);
  if (reply.status < 400) {
    const cutShort = body === undefined && reply.status !== 204 && reply.status !== 304;
    const parsed = schema.safeParse(body);
    return parsed.success && !cutShort ? { ok: true, value: parsed.data } : UNREACHABLE;
  }
  const problem = problemSchema.safeParse(body).data;
  if (!problem) return UNREACHABLE;
  const seconds = problem.retry_after_s ?? (Number(reply.header('retry-after')) || 0);
  const retry_after_ms = Math.min(seconds * SECOND_MS, HOUR_MS);
  return { ok: false, code: problem.code, problem, retry_after_ms };
}

/** What a query rejects with. */
export class RequestError extends Error {
  constructor(readonly failure: Failure) {
    super(`The request failed: ${failure.code}`);
  }
}

export function valueOf<T>(reply: Reply<T>): T {
  if (!reply.ok) throw new RequestError(reply);
  return reply.value;
}
