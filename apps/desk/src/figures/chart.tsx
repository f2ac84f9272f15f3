import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useDesk } from '../shell/desk-context.ts';
import type { Period } from './periods.ts';

const MOST_LABELS = 8;

/** The lowest round figure at or above the highest bar. */
function scaleTop(highest: number): number {
  const power = 10 ** Math.floor(Math.log10(highest));
  return Math.ceil(highest / power) * power;
}

/** Sales as bars. The table beneath gives a screen reader the same figures. */
export function Chart({
  periods,
  nameOf,
}: {
  periods: Period[];
  nameOf: (period: Period) => string;
}): ReactNode {
  const { money, today } = useDesk().format;
  const top = scaleTop(Math.max(10_000, ...periods.map(({ sales_cents }) => sales_cents)));
  const labelEvery = Math.ceil(periods.length / MOST_LABELS);
  return (
    <div className="chart" role="img" aria-label={t`Chart of the amounts billed`}>
      <div className="scale">
        {[top, top / 2, 0].map((cents) => (
          <small key={cents}>{money(cents).replace(/\.00$/, '')}</small>
        ))}
      </div>
      {periods.map((period, index) => (
        <div key={period.key} className={period.key === today ? 'bar today' : 'bar'}>
          <div style={{ height: `${(100 * period.sales_cents) / top}%` }}>
            <b>
              {nameOf(period)} · {money(period.sales_cents)}
            </b>
          </div>
          {(periods.length - 1 - index) % labelEvery === 0 && <small>{nameOf(period)}</small>}
        </div>
      ))}
    </div>
  );
}
