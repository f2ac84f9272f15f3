import {
  orderDetailSchema,
  type Order,
  type OrderDetail,
  type Position,
  type PriceItem,
  type Technician,
} from '@field-repair/core';
import {
  boardSchema,
  consoleLimits,
  ordersPageSchema,
  priceItemsReplySchema,
  techniciansReplySchema,
  unappliedListSchema,
  type BoardEntry,
  type UnappliedSettlement,
} from '@field-repair/core/console';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { useDesk } from '../shell/desk-context.ts';

export type Positions = Record<string, Position>;

/** Filled by the socket alone. */
export const POSITIONS_KEY = ['positions'];

/** A GET, cached under its path and query, and refreshed whenever the socket reports a change. */
export function useGet<Reply, Data>(
  path: string,
  reply: z.ZodType<Reply>,
  select: (reply: Reply) => Data,
  query?: Record<string, string>,
): UseQueryResult<Data> {
  const { api } = useDesk();
  return useQuery({ queryKey: [path, query], queryFn: () => api.get(path, reply, query), select });
}

export const useTechnicians = (): UseQueryResult<Technician[]> =>
  useGet('/technicians', techniciansReplySchema, ({ technicians }) => technicians);

export const useUnapplied = (): UseQueryResult<UnappliedSettlement[]> =>
  useGet('/unapplied-settlements', unappliedListSchema, ({ settlements }) => settlements);

export const usePriceItems = (): UseQueryResult<PriceItem[]> =>
  useGet('/price-items', priceItemsReplySchema, ({ items }) => items);

export const useOrder = (id: string): UseQueryResult<OrderDetail> =>
  useGet(`/orders/${encodeURIComponent(id)}`, orderDetailSchema, (detail) => detail);

export function useTechnicianName(): (id: string | null) => string {
  const { data } = useTechnicians();
  return (id) => data?.find((technician) => technician.id === id)?.display_name ?? '';
}

/** The board, with each position the newer of the fetched one and the socket's. */
export function useBoard(): UseQueryResult<BoardEntry[]> {
  const { data: pushed } = useQuery<Positions>({ queryKey: POSITIONS_KEY, queryFn: skipToken });
  return useGet('/board', boardSchema, ({ technicians }) =>
    technicians.map((entry) => {
      const position = pushed?.[entry.id];
      const since = entry.position?.recorded_at ?? entry.duty_changed_at ?? '';
      return entry.on_duty && position && position.recorded_at >= since
        ? { ...entry, position }
        : entry;
    }),
  );
}

/** Every page of them: an order that waits for dispatch must not hide past the first. */
export function useOpenOrders(): UseQueryResult<Order[]> {
  const { api } = useDesk();
  return useQuery({
    queryKey: ['/orders', 'open'],
    async queryFn() {
      const orders: Order[] = [];
      let cursor: string | undefined;
      do {
        const query = { view: 'open', limit: consoleLimits.page, cursor };
        const page = await api.get('/orders', ordersPageSchema, query);
        orders.push(...page.orders);
        cursor = page.next_cursor ?? undefined;
      } while (cursor);
      return orders.sort((a, b) => a.appointment_at.localeCompare(b.appointment_at));
    },
  });
}
