import { useLingui } from '@lingui/react/macro';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './button.tsx';
import { Docket, Rule } from './docket.tsx';

const PAGE = 10;

interface ShortListProps<T> {
  items: readonly T[];
  children: (item: T) => ReactNode;
}

/** Ruled lines on a docket. A long list is drawn a few lines at a time. */
export function ShortList<T extends { id: string }>(props: ShortListProps<T>): ReactElement {
  const { t } = useLingui();
  const [shown, setShown] = useState(PAGE);
  return (
    <Docket>
      {props.items.slice(0, shown).map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Rule />}
          {props.children(item)}
        </Fragment>
      ))}
      {props.items.length > shown && (
        <Button kind="plain" label={t`Show more`} onPress={() => setShown(shown + PAGE)} />
      )}
    </Docket>
  );
}
