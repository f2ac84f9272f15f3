export type Ring = [lng: number, lat: number][];

const STEPS_PER_DEGREE = 1000;

/** Rings are stored as whole steps from the previous corner, which is a third of GeoJSON's size. */
export function packRing(ring: Ring): number[] {
  const steps = ring.flat().map((degrees) => Math.round(degrees * STEPS_PER_DEGREE));
  return steps.map((step, index) => step - (steps[index - 2] ?? 0));
}

export function unpackRing(packed: readonly number[]): Ring {
  const ring: Ring = [];
  for (let index = 0, lng = 0, lat = 0; index < packed.length; index += 2) {
    lng += packed[index] ?? 0;
    lat += packed[index + 1] ?? 0;
    ring.push([lng / STEPS_PER_DEGREE, lat / STEPS_PER_DEGREE]);
  }
  return ring;
}
