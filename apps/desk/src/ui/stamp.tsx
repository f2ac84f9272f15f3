import type { ReactNode } from 'react';

export type Tone = 'carbon' | 'red' | 'amber' | 'green' | 'faded';

export interface Marked {
  tone: Tone;
  text: string;
}

export function Stamp({ tone, text }: Marked): ReactNode {
  return <span className={`stamp ${tone}`}>{text}</span>;
}
