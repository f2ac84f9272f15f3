import type { OrdersState } from '@field-repair/client';
import { useNavigation } from 'expo-router';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useSession } from './session.ts';

/** Reads the orders for a screen. While it is covered it keeps what it had, so no tap pays for it. */
export function useOrdersInFront<T>(select: (orders: OrdersState) => T): T {
  const { orders } = useSession();
  const navigation = useNavigation();
  const shown = useRef(orders.getState());
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [orders.subscribe(redraw), navigation.addListener('focus', redraw)];
      return () => stops.forEach((stop) => stop());
    },
    [orders, navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    if (navigation.isFocused()) shown.current = orders.getState();
    return select(shown.current);
  });
}
