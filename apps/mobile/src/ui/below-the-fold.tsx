import { useDeferredValue, type ReactNode } from 'react';

/** Drawn just after a screen's first frame, so that opening it waits only for what is at the top. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
