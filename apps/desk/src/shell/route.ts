import { useSyncExternalStore } from 'react';

/** `#/page` or `#/page/order-id`: any order can be opened over any page. */
export interface Route {
  page: string;
  orderId: string | undefined;
}

function read(hash: string): Route {
  const [, page, orderId] = hash.split('/');
  return { page: page || 'dispatch', orderId };
}

function onChange(listener: () => void): () => void {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

export const useRoute = (): Route => read(useSyncExternalStore(onChange, () => location.hash));

export const orderLink = (id: string): string => `#/${read(location.hash).page}/${id}`;

export function closeOrder(): void {
  location.hash = `#/${read(location.hash).page}`;
}
