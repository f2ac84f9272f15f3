import type { ReactNode } from 'react';

export interface StackedProps {
  /** On a phone, a screen fades in, and does not slide. */
  fade?: boolean;
  /** Whether each of these routes may be visited. */
  guards?: Record<string, boolean>;
}

export interface TabbedProps {
  names: readonly string[];
  bar: (current: string, open: (name: string) => void) => ReactNode;
}
