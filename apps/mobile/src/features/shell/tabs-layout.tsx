import { useLingui } from '@lingui/react/macro';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { pageLayout } from '../../ui/page.tsx';
import { BottomTabs } from '../../ui/tabs.tsx';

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
      screenLayout={pageLayout}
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
