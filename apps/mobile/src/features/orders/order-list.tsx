import type { OrderView } from '@field-repair/client';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { space } from '../../ui/tokens.ts';
import { OrderRow } from './order-row.tsx';

type OrderListProps = Omit<FlashListProps<OrderView>, 'renderItem'> & {
  ref?: Ref<FlashListRef<OrderView>>;
};

const renderItem = ({ item }: { item: OrderView }): ReactElement => <OrderRow order={item} />;
const keyExtractor = ({ id }: OrderView): string => id;
/** Keeping the first row in place would hide a new order that arrives above it. */
const staysAtTop = { disabled: true };
const content = { paddingBottom: space.xl };

export function OrderList(props: OrderListProps): ReactElement {
  return (
    <FlashList
      renderItem={renderItem}
      keyExtractor={keyExtractor}
      maintainVisibleContentPosition={staysAtTop}
      contentContainerStyle={content}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...props}
    />
  );
}
