import type { Point } from '@field-repair/core';
import type { NamedPoint } from '@field-repair/core/places/nearby';
import type { CircleLayerSpecification, LineLayerSpecification } from 'maplibre-gl';
import type { MapProps } from './map-props.ts';

/** What the phone's map and the browser's both draw over the base map. */

export const SOURCE = 'job';

export function lngLat({ lng, lat }: Point): [number, number] {
  return [lng, lat];
}

export function features({ pin, trail = [] }: MapProps): GeoJSON.FeatureCollection {
  const feature = (kind: string, geometry: GeoJSON.Geometry): GeoJSON.Feature => ({
    type: 'Feature',
    properties: { kind },
    geometry,
  });
  const drawn: GeoJSON.Feature[] = [];
  if (trail.length > 1) {
    drawn.push(feature('trail', { type: 'LineString', coordinates: trail.map(lngLat) }));
  }
  if (pin) {
    const kind = pin.approximate ? 'area' : 'door';
    drawn.push(feature(kind, { type: 'Point', coordinates: lngLat(pin) }));
  }
  return { type: 'FeatureCollection', features: drawn };
}

type Layer = LineLayerSpecification | CircleLayerSpecification;

export function layers({ pin, pinEdge }: MapProps['colors']): Layer[] {
  const of = (kind: string): Pick<Layer, 'id' | 'source' | 'filter'> => ({
    id: `${SOURCE}-${kind}`,
    source: SOURCE,
    filter: ['==', ['get', 'kind'], kind],
  });
  return [
    {
      ...of('trail'),
      type: 'line',
      layout: { 'line-join': 'round', 'line-cap': 'round' },
      paint: { 'line-color': pin, 'line-width': 3 },
    },
    {
      ...of('area'),
      type: 'circle',
      paint: {
        'circle-radius': 34,
        'circle-color': pin,
        'circle-opacity': 0.18,
        'circle-stroke-color': pin,
        'circle-stroke-width': 1.5,
      },
    },
    {
      ...of('door'),
      type: 'circle',
      paint: {
        'circle-radius': 9,
        'circle-color': pin,
        'circle-stroke-color': pinEdge,
        'circle-stroke-width': 3,
      },
    },
  ];
}

export interface Size {
  width: number;
  height: number;
}

export interface View {
  center: [number, number];
  zoom: number;
}

const WORLD_PX = 512;
const MARGIN_PX = 24;

/** Points to the right and down from the view's centre. Mercator is even enough across a city. */
function offset(point: Point, { center: [lng, lat], zoom }: View): { x: number; y: number } {
  const perDegree = (WORLD_PX * 2 ** zoom) / 360;
  const stretch = 1 / Math.cos((lat * Math.PI) / 180);
  return { x: (point.lng - lng) * perDegree, y: (lat - point.lat) * perDegree * stretch };
}

/** Takes in the pin and the trail. The outline has no streets, so it stays farther out. */
export function viewOf({ pin, trail = [] }: MapProps, size: Size, outline: boolean): View | null {
  const points = pin ? [...trail, pin] : trail;
  if (points.length === 0) return null;
  const middle = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const center = lngLat({
    lng: middle(points.map(({ lng }) => lng)),
    lat: middle(points.map(({ lat }) => lat)),
  });
  const alone = outline ? 9 : pin?.approximate ? 11 : 15;
  let zoom = trail.length > 1 && outline ? 12 : alone;
  const spills = (point: Point): boolean => {
    const { x, y } = offset(point, { center, zoom });
    return Math.abs(x) > size.width / 2 - MARGIN_PX || Math.abs(y) > size.height / 2 - MARGIN_PX;
  };
  while (zoom > 1 && points.some(spills)) zoom -= 0.5;
  return { center, zoom };
}

export interface PlaceLabel extends NamedPoint {
  left: number;
  top: number;
}

export const LABEL: Size = { width: 96, height: 18 };

/** Names of nearby districts for the outline, clear of the pin, the edges and one another. */
export function placeLabels(
  near: NamedPoint[],
  { pin }: MapProps,
  size: Size,
  view: View,
): PlaceLabel[] {
  const taken = pin ? [offset(pin, view)] : [];
  const labels: PlaceLabel[] = [];
  for (const place of near) {
    const { x, y } = offset(place, view);
    const inside = Math.abs(x) < size.width / 2 - 30 && Math.abs(y) < size.height / 2 - 12;
    const clear = taken.every((other) => Math.abs(other.x - x) > 56 || Math.abs(other.y - y) > 22);
    if (!inside || !clear) continue;
    taken.push({ x, y });
    const left = x + (size.width - LABEL.width) / 2;
    labels.push({ ...place, left, top: y + (size.height - LABEL.height) / 2 });
  }
  return labels;
}
