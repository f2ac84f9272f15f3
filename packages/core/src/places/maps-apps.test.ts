import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mapsApps, navigateUrl } from './maps-apps.ts';

const square = { address: 'A 1', lat: 31.23234, lng: 121.46918, place_approximate: false };
const every = Object.entries(mapsApps).flatMap(([platform, apps]) =>
  apps.map(({ app }) => [app, platform]),
);
const valuesOf = (url) => [...new URLSearchParams(url.replace(/^[^?]*\?|^[\w.]+:/, '')).values()];

test.each(every)('%s on %s is given GCJ-02 in Shanghai and WGS-84 in Seoul', (app, platform) => {
  const inShanghai = navigateUrl(app, platform, square);
  expect(inShanghai).toMatch(/31\.2304/);
  expect(inShanghai).toMatch(/121\.4737/);
  expect(inShanghai).not.toMatch(/wgs84|dev=1/);
  const inSeoul = navigateUrl(app, platform, { ...square, lat: 37.566, lng: 126.978 });
  expect(inSeoul).toMatch(/37\.566\b/);
  expect(inSeoul).not.toMatch(/gcj02|gaode|dev=0/);
});

test.each(every)('%s on %s gets any address whole when the door is unknown', (app, platform) => {
  const address = fc.string({ unit: 'grapheme' }).map((text) => `南京路 ${text}#1&a=b+c%`);
  const doorless = fc.constantFrom({ place_approximate: true }, { lat: null, lng: null });
  fc.assert(
    fc.property(address, doorless, (address, place) => {
      const url = navigateUrl(app, platform, { ...square, address, ...place });
      expect(valuesOf(url)).toContain(address);
      expect(url).not.toMatch(/31\.23|[^\x21-\x7e]|#/);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test("an address cannot add a point to Baidu's destination", () => {
  const url = navigateUrl('baidu', 'android', { ...square, address: 'x|latlng:1,1' });
  expect(new URL(url).searchParams.get('destination')).toMatch(/^name:x latlng 1,1\|latlng:31\./);
});
