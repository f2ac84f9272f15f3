import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Column } from './layout.tsx';
import { useColors } from './theme.tsx';

export function Spinner({ label }: { label: string }): ReactElement {
  return (
    <Column pad="lg">
      <ActivityIndicator aria-label={label} color={useColors().carbon} />
    </Column>
  );
}
