import { useDeferredValue, type ReactNode } from 'react';

/** Drawn and redrawn a frame after the rest, so that a tap waits only for what is at the top. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}

/** False in a screen's first frame. Requests that it starts can wait that long. */
export function useIsDrawn(): boolean {
  return useDeferredValue(true, false);
}
