import type { OrderView, Session } from '@field-repair/client';
import { SECOND_MS, type Company } from '@field-repair/core';
import { createContext, useContext, useEffect } from 'react';
import { AppState } from 'react-native';
import { create, useStore } from 'zustand';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('This screen needs a signed-in technician.');
  return session;
}

export function useCompany(): Company {
  return useStore(useSession().me, (me) => me.company);
}

export function useHeldOrder(id: string): OrderView | undefined {
  return useStore(useSession().orders, (orders) => orders.byId.get(id));
}

const TICK_MS = 10 * SECOND_MS;

const useTicks = create(() => ({ count: 0 }));
const tick = (): void => useTicks.setState(({ count }) => ({ count: count + 1 }));

/** Drives `useByClock` for the whole app. */
export function useTicking(): void {
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
}

/** Something worked out from the server's time. The caller redraws only when it changes. */
export function useByClock<T extends string | number | boolean>(read: (now: number) => T): T {
  const session = useSession();
  return useTicks(() => read(session.now()));
}
