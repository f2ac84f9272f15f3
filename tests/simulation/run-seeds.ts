// Usage: npm run simulate -- FIRST_SEED [COUNT]
import { runBadDay } from './bad-day.ts';

const [first = 1, count = 1] = process.argv.slice(2).map(Number);
const totals = { taps: 0, stopped: 0, requests: 0 };
let failed = 0;

for (let seed = first; seed < first + count; seed++) {
  try {
    const day = await runBadDay(seed);
    for (const key of Object.keys(totals)) totals[key] += day[key];
  } catch (error) {
    failed += 1;
    console.log(`seed ${seed}: ${count > 1 ? String(error).slice(0, 400) : error.stack}`);
  }
}

console.log(totals);
console.log(`seeds: ${count - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
