import type { ReactElement } from 'react';

/** How a screen is pushed over another. */
export const pagePresentation = 'card';

/** A phone's navigator hides a covered screen by itself. */
export function pageLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
