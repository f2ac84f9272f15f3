import { Navigator, Stack, TabRouter } from 'expo-router';
import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { StackedProps, TabbedProps } from './navigator-props.ts';
import './navigators.css';

/*
 * The router's own web navigators wrap each screen for headers and animations that this app does
 * not use, and take a covered screen's size away, so that a list there loses its place.
 */

/** One that starts out covered is drawn in the background, before anyone asks for it. */
function Page({ covered, children }: { covered: boolean; children: ReactNode }): ReactElement {
  const due = useDeferredValue(true, !covered) || !covered;
  const page = useRef<HTMLDivElement>(null);
  // The browser lays out hidden content only when asked for a size.
  useEffect(() => void page.current?.firstElementChild?.clientHeight, [due]);
  return (
    <div ref={page} className="page" aria-hidden={covered}>
      {due && children}
    </div>
  );
}

function Pages({ bar }: Partial<Pick<TabbedProps, 'bar'>>): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = Navigator.useContext();
  const front = state.routes[state.index];
  return (
    <NavigationContent>
      <div className="pages">
        {state.routes.map(({ key }) => (
          <Page key={key} covered={key !== front?.key}>
            {descriptors[key]?.render()}
          </Page>
        ))}
      </div>
      {bar?.(front?.name ?? '', (name) => navigation.navigate(name))}
    </NavigationContent>
  );
}

export function StackedScreens({ guards = {} }: StackedProps): ReactElement {
  return (
    <Navigator>
      {Object.entries(guards).map(([name, guard]) => (
        <Stack.Protected key={name} guard={guard}>
          <Navigator.Screen name={name} />
        </Stack.Protected>
      ))}
      <Pages key="pages" />
    </Navigator>
  );
}

export function TabbedScreens({ names, bar }: TabbedProps): ReactElement {
  return (
    <Navigator router={TabRouter}>
      {names.map((name) => (
        <Navigator.Screen key={name} name={name} />
      ))}
      <Pages key="pages" bar={bar} />
    </Navigator>
  );
}
