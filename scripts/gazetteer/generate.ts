import { writeFileSync } from 'node:fs';
import { gazetteer } from './gazetteer.ts';
import { land, landBorder } from './natural-earth.ts';

const files = { gazetteer: gazetteer(), land: land(), 'land-border': landBorder() };

for (const [name, content] of Object.entries(files)) {
  const text = `${JSON.stringify(content)}\n`;
  writeFileSync(
    new URL(`../../packages/core/src/places/${name}.generated.json`, import.meta.url),
    text,
  );
  console.log(`${name}.generated.json: ${Buffer.byteLength(text)} bytes`);
}
