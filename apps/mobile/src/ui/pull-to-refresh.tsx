import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from './theme.tsx';

export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const { carbon, sheet } = useColors();
  return (
    <RefreshControl
      {...props}
      tintColor={carbon}
      colors={[carbon]}
      progressBackgroundColor={sheet}
    />
  );
}
