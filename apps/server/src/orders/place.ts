import type { Order } from '@field-repair/core';
import type { OrderPatch } from '@field-repair/core/console';
import { toWgs84 } from '@field-repair/core/places/coordinates';

export type Place = Pick<Order, 'lat' | 'lng' | 'place_approximate'>;

export const NOWHERE: Place = { lat: null, lng: null, place_approximate: false };

/** The point that a request names, in WGS-84, or `otherwise` when it does not speak of one. */
export function placeFrom(
  { lat, lng, crs = 'wgs84', place_approximate }: OrderPatch,
  otherwise: Place,
): Place {
  if (lat === undefined || lng === undefined) {
    if (otherwise.lat === null) return NOWHERE;
    const { lat, lng } = otherwise;
    return { lat, lng, place_approximate: place_approximate ?? otherwise.place_approximate };
  }
  if (lat === null || lng === null) return NOWHERE;
  return { ...toWgs84({ lat, lng }, crs), place_approximate: place_approximate ?? false };
}
