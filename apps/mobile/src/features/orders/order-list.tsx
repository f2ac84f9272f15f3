import type { OrderView } from '@field-repair/client';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { space } from '../../ui/tokens.ts';
import { OrderRow } from './order-row.tsx';

type OrderListProps = Omit<FlashListProps<OrderView>, 'renderItem'> & {
  /** When it changes this is another list, shown from its top. */
  listKey: string;
};

const renderItem = ({ item }: { item: OrderView }): ReactElement => <OrderRow order={item} />;
const keyExtractor = ({ id }: OrderView): string => id;
/** Keeping the first row in place would hide a new order that arrives above it. */
const staysAtTop = { disabled: true };
/** About one row past the screen's edge. Each further one is redrawn whenever the list changes. */
const AHEAD = 120;
const content = { paddingBottom: space.xl };

export function OrderList({ listKey, ...props }: OrderListProps): ReactElement {
  const list = useRef<FlashListRef<OrderView>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listKey]);
  return (
    <FlashList
      ref={list}
      renderItem={renderItem}
      keyExtractor={keyExtractor}
      drawDistance={AHEAD}
      maintainVisibleContentPosition={staysAtTop}
      contentContainerStyle={content}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...props}
    />
  );
}
