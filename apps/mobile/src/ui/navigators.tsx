import { Stack, Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import type { StackedProps, TabbedProps } from './navigator-props.ts';
import { useColors } from './theme.tsx';

/** The routes of a folder, pushed over one another. */
export function StackedScreens({ fade, guards = {} }: StackedProps): ReactElement {
  const contentStyle = { backgroundColor: useColors().board };
  const animation = fade ? 'fade' : 'default';
  return (
    <Stack screenOptions={{ headerShown: false, animation, contentStyle }}>
      {Object.entries(guards).map(([name, guard]) => (
        <Stack.Protected key={name} guard={guard}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}

/** The routes of a folder, side by side over a bar. */
export function TabbedScreens({ names, bar }: TabbedProps): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) =>
        bar(state.routes[state.index]?.name ?? '', (name) => navigation.navigate(name))
      }
    >
      {names.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
