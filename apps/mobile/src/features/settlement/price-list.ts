import { foldForSearch, searchTerms, type PriceList } from '@field-repair/core';
import { useQuery } from '@tanstack/react-query';
import { useIsDrawn } from '../../ui/below-the-fold.tsx';
import { useSession } from '../session/session.ts';

export interface Suggestion {
  id: string;
  desc: string;
  unit_price_cents: number;
  folded: string;
}

/** The technician's usual lines first, at the firm's price of today where it has one. */
function suggestionsOf({ items, recent }: PriceList): Suggestion[] {
  const listed = new Map(items.map((item) => [item.desc, item]));
  const unique = new Map<string, Suggestion>();
  for (const { desc, unit_price_cents } of [
    ...recent.map((item) => listed.get(item.desc) ?? item),
    ...items,
  ]) {
    const id = `${unit_price_cents} ${desc}`;
    unique.set(id, { id, desc, unit_price_cents, folded: foldForSearch(desc) });
  }
  return [...unique.values()];
}

const NONE: Suggestion[] = [];

/** Several parts of the form read the same list. */
const made = new WeakMap<PriceList, Suggestion[]>();

export function useSuggestions(): Suggestion[] {
  const { data } = useQuery({ ...useSession().queries.priceList(), subscribed: useIsDrawn() });
  if (!data) return NONE;
  const suggestions = made.get(data) ?? suggestionsOf(data);
  made.set(data, suggestions);
  return suggestions;
}

export function matching(suggestions: readonly Suggestion[], typed: string): Suggestion[] {
  const terms = searchTerms(typed);
  return suggestions.filter(({ folded }) => terms.every((term) => folded.includes(term)));
}
