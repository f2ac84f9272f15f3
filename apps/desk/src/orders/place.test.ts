import { distanceM } from '@field-repair/core';
import { expect, test } from 'vitest';
import { parseCoordinates } from './place.ts';

test.each([
  ['121.4737,31.2304', 'gcj02'],
  [' １２１．４７３７，３１。２３０４ ', 'gcj02'],
  ['[121.4737, 31.2304]', 'gcj02'],
  ['31.2304 121.4737', 'gcj02'],
  ['121.4802,31.2363', 'bd09'],
  ['31.2323, 121.4692', 'wgs84'],
  ['121.4692,31.2323', 'wgs84'],
])("%s from %s is People's Square", (typed, crs) => {
  expect(distanceM(parseCoordinates(typed, crs), { lat: 31.2323, lng: 121.4692 })).toBeLessThan(20);
});

test('Kashgar is found in either order, though its longitude could be a latitude', () => {
  expect(parseCoordinates('39.47,75.99', 'gcj02')).toEqual(
    parseCoordinates('75.99,39.47', 'gcj02'),
  );
  expect(parseCoordinates('39.47,75.99', 'gcj02').lat).toBeCloseTo(39.47, 1);
});

test.each(['', '121.47', '121,31', '121.47,131.23', '1.1,2.2,3.3', '南京路'])(
  '"%s" is no point',
  (typed) => {
    expect(parseCoordinates(typed, 'gcj02')).toBeNull();
  },
);
