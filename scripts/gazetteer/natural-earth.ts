import { createRequire } from 'node:module';
import { packRing, type Ring } from '@field-repair/core/places/ring';
import simplify from 'simplify-js';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const atlas = createRequire(import.meta.url)('world-atlas/countries-10m.json') as Topology<{
  countries: GeometryCollection;
  land: GeometryCollection;
}>;

/** In degrees: the coast keeps about 400 m of detail around China, and 15 km elsewhere. */
const FINE = 0.004;
const COARSE = 0.15;
const BORDER = 0.01;

/** ISO 3166. */
const CHINA = '156';

const isNearChina = ([lng, lat]: Ring[number]): boolean =>
  lng > 107 && lng < 125 && lat > 17.5 && lat < 41.5;

function simplified(line: Ring, tolerance: number): Ring {
  const points = line.map(([x, y]) => ({ x, y }));
  return simplify(points, tolerance, true).map(({ x, y }) => [x, y]);
}

/** The atlas joins land across the 180th meridian, where a flat map needs longitudes to run on. */
function unwrapped(ring: Ring): Ring {
  let previous = ring[0]?.[0] ?? 0;
  const line: Ring = ring.map(([lng, lat]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [previous, lat];
  });
  return line.some(([lng]) => lng < -200) ? line.map(([lng, lat]) => [lng + 360, lat]) : line;
}

function coast(ring: Ring): Ring {
  const stretches: { near: boolean; line: Ring }[] = [];
  for (const point of unwrapped(ring)) {
    const last = stretches.at(-1);
    if (last?.near === isNearChina(point)) last.line.push(point);
    else stretches.push({ near: isNearChina(point), line: [point] });
  }
  return stretches.flatMap(({ near, line }) => simplified(line, near ? FINE : COARSE));
}

/** Polygons of packed rings, without the polar lands and the islands that simplify to nothing. */
export function land(): number[][][] {
  return feature(atlas, atlas.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates : [],
    )
    .filter(([shore]) => shore?.some(([, lat = 0]) => lat > -56 && lat < 67))
    .map((polygon) => (polygon as Ring[]).map(coast))
    .filter(([shore = []]) => shore.length > 4)
    .map((polygon) => polygon.filter((ring) => ring.length > 4).map(packRing));
}

/** From the Gulf of Tonkin round to the Yalu's mouth: the mainland's ring without its coast. */
export function landBorder(): number[] {
  const [ring = []] = feature(atlas, atlas.objects.countries)
    .features.filter(({ id }) => id === CHINA)
    .flatMap(({ geometry }) =>
      geometry.type === 'MultiPolygon' ? (geometry.coordinates.flat() as Ring[]) : [],
    )
    .sort((a, b) => b.length - a.length);
  const nearest = (line: Ring, lng: number, lat: number): number => {
    const gaps = line.map(([x, y]) => Math.hypot(x - lng, y - lat));
    return gaps.indexOf(Math.min(...gaps));
  };
  // The atlas winds clockwise, so the inland side follows the southern end.
  const start = nearest(ring, 107.99, 21.49);
  const turned = [...ring.slice(start), ...ring.slice(0, start)];
  return packRing(simplified(turned.slice(0, nearest(turned, 124.36, 40.09) + 1), BORDER));
}
