import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Column } from './layout.tsx';

/**
 * Under any other kind the router takes a screen's size away. A list there would lose its place,
 * and with every row measuring nothing it would draw them all.
 */
export const pagePresentation = 'transparentModal';

const covered = { visibility: 'hidden' } as object;

/** Keeps a covered screen from the eye, the keyboard and the screen reader, but not from layout. */
function Page({ children }: { children: ReactElement }): ReactElement {
  return (
    <Column grow style={!useIsFocused() && covered}>
      {children}
    </Column>
  );
}

export function pageLayout({ children }: { children: ReactElement }): ReactElement {
  return <Page>{children}</Page>;
}
