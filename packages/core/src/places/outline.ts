import land from './land.generated.json';
import { unpackRing, type Ring } from './ring.ts';

export interface Outline {
  type: 'MultiPolygon';
  coordinates: Ring[][];
}

/** The part of MapLibre's style specification that the outline uses. */
export interface OutlineStyle {
  version: 8;
  sources: { land: { type: 'geojson'; data: Outline } };
  layers: (
    | { id: string; type: 'background'; paint: { 'background-color': string } }
    | { id: string; type: 'fill'; source: 'land'; paint: { 'fill-color': string } }
    | { id: string; type: 'line'; source: 'land'; paint: { 'line-color': string } }
  )[];
}

export const outlinePalettes = {
  light: { water: '#CFDCE6', land: '#F6F2E7', coast: '#A9B9C6' },
  dark: { water: '#0E1424', land: '#191B21', coast: '#393C46' },
};

let unpacked: Outline | undefined;

/** Land and coast, with no borders: those on a map shown in China need official approval. */
export function outline(): Outline {
  return (unpacked ??= {
    type: 'MultiPolygon',
    coordinates: land.map((polygon) => polygon.map(unpackRing)),
  });
}

/** Has no text, so it needs neither glyphs nor a network. Draw `placesNear` over it as markers. */
export function outlineStyle({ dark }: { dark: boolean }): OutlineStyle {
  const colours = outlinePalettes[dark ? 'dark' : 'light'];
  return {
    version: 8,
    sources: { land: { type: 'geojson', data: outline() } },
    layers: [
      { id: 'water', type: 'background', paint: { 'background-color': colours.water } },
      { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': colours.land } },
      { id: 'coast', type: 'line', source: 'land', paint: { 'line-color': colours.coast } },
    ],
  };
}
