import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import inRing from 'point-in-polygon';
import { expect, test } from 'vitest';
import { placesNear } from './nearby.ts';
import { outline, outlineStyle } from './outline.ts';

test.each([false, true])('the style is valid and fetches nothing (dark: %s)', (dark) => {
  const style = outlineStyle({ dark });
  expect(validateStyleMin(style)).toEqual([]);
  expect(JSON.stringify(style)).not.toMatch(/http|glyphs|sprite/);
});

test.each([
  ['Shanghai', [121.47, 31.23], true],
  ['Chongming', [121.5, 31.65], true],
  ['Paris', [2.35, 48.86], true],
  ['Chicago', [-87.7, 41.85], true],
  ['Hangzhou Bay', [121.5, 30.55], false],
  ['the North Atlantic', [-30, 58], false],
])('%s, %j, is on land: %s', (_name, point, expected) => {
  expect(outline().coordinates.some(([shore]) => inRing(point, shore))).toBe(expected);
});

test('the nearest districts label a place', () => {
  const names = placesNear({ lat: 31.19, lng: 121.44 }, 4).map(({ name }) => name);
  expect(names[0]).toBe('徐汇区');
  expect(names).toHaveLength(4);
  expect(placesNear({ lat: 48.85, lng: 2.3 }, 1)[0].name).toBe('Paris');
});
