import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { TabbedScreens } from '../../ui/navigators.tsx';
import { BottomTabs } from '../../ui/tabs.tsx';

export function TabsLayout(): ReactElement {
  const { t } = useLingui();
  const tabs = [
    { key: 'index', label: t`Orders`, icon: 'docket' },
    { key: 'today', label: t({ message: 'Today', context: 'the screen' }), icon: 'chart' },
    { key: 'profile', label: t`Profile`, icon: 'person' },
  ] as const;
  return (
    <TabbedScreens
      names={tabs.map(({ key }) => key)}
      bar={(current, open) => <BottomTabs<string> tabs={tabs} current={current} onChange={open} />}
    />
  );
}
