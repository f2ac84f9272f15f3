import { useLingui } from '@lingui/react/macro';
import { Tabs, useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Column } from '../../ui/layout.tsx';
import { BottomTabs } from '../../ui/tabs.tsx';

/** In a browser the tabs are only stacked, and those underneath would still take the keyboard. */
function Page({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column grow style={!useIsFocused() && covered}>
      {children}
    </Column>
  );
}

const covered = { visibility: 'hidden' } as object;

export function TabsLayout(): ReactElement {
  const { t } = useLingui();
  const tabs = [
    { key: 'index', label: t`Orders`, icon: 'docket' },
    { key: 'today', label: t({ message: 'Today', context: 'the screen' }), icon: 'chart' },
    { key: 'profile', label: t`Profile`, icon: 'person' },
  ] as const;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Page>{children}</Page>}
      tabBar={({ state, navigation }) => (
        <BottomTabs<string>
          tabs={tabs}
          current={state.routes[state.index]?.name ?? 'index'}
          onChange={(name) => navigation.navigate(name)}
        />
      )}
    >
      {tabs.map(({ key }) => (
        <Tabs.Screen key={key} name={key} />
      ))}
    </Tabs>
  );
}
