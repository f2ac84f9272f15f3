import type { OrdersState } from '@field-repair/client';
import { useNavigation } from 'expo-router';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { useSession } from './session.ts';

/** After the tap that made a change has been answered, and before the next is likely. */
const CATCH_UP_MS = 250;

/** Reads a store for a screen. While it is covered it follows late, so no tap pays for it. */
export function useInFront<State, T>(store: StoreApi<State>, select: (state: State) => T): T {
  const navigation = useNavigation();
  const shown = useRef(store.getState());
  const subscribe = useCallback(
    (redraw: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const catchUp = (): void => {
        shown.current = store.getState();
        redraw();
      };
      const follow = (): void => {
        clearTimeout(timer);
        if (navigation.isFocused()) catchUp();
        else timer = setTimeout(catchUp, CATCH_UP_MS);
      };
      const stops = [
        store.subscribe(follow),
        navigation.addListener('focus', catchUp),
        () => clearTimeout(timer),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    if (navigation.isFocused()) shown.current = store.getState();
    return select(shown.current);
  });
}

export function useOrdersInFront<T>(select: (orders: OrdersState) => T): T {
  return useInFront(useSession().orders, select);
}
