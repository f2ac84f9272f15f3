import type { Fault } from './faults.ts';
import { limits } from './limits.ts';

/** An estimate is judged from the tap, however late it reaches the server. */
export function checkEstimate(doneAt: number, tappedAt: number): Fault | null {
  if (doneAt <= tappedAt) return 'estimate_in_past';
  return doneAt - tappedAt > limits.estimateAheadMs ? 'estimate_too_far' : null;
}
