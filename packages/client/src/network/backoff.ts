import { MINUTE_MS, SECOND_MS } from '@field-repair/core';
import type { Chance } from '../ports.ts';

export const ATTEMPTS_PER_ROUND = 5;
export const BETWEEN_ROUNDS_MS = 3 * MINUTE_MS;

/** Doubles from a second, with jitter so that a fleet does not come back all at once. */
export function backoffMs(failures: number, chance: Chance): number {
  const longest = Math.min(SECOND_MS * 2 ** (failures - 1), 30 * SECOND_MS);
  return Math.round(longest * (0.5 + chance.fraction() / 2));
}

export function waitAfter(failures: number, chance: Chance): number {
  const inRound = failures % ATTEMPTS_PER_ROUND;
  return inRound === 0 ? BETWEEN_ROUNDS_MS : backoffMs(inRound, chance);
}
