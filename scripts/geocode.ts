import { createInterface } from 'node:readline';
import { bundledGeocoder } from '@field-repair/core/places/geocoder';

for await (const address of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  console.log(JSON.stringify(bundledGeocoder.lookup(address)));
}
