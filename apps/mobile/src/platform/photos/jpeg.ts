// Not from the index, which would bring zod into the browser's worker.
import { limits } from '@field-repair/core/limits';

export interface Size {
  width: number;
  height: number;
}

export interface Jpeg extends Size {
  bytes: Uint8Array<ArrayBuffer>;
}

/** Tried in turn until a photo is small enough. Pure noise fits at the last. */
export const encodings = [
  { longSide: limits.photoLongSide, quality: 0.8 },
  { longSide: limits.photoLongSide, quality: 0.6 },
  { longSide: 1200, quality: 0.6 },
  { longSide: 800, quality: 0.6 },
] as const;

/** Never enlarges. */
export function fitWithin({ width, height }: Size, longSide: number): Size {
  const scale = Math.min(1, longSide / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const END_OF_IMAGE = 0xffd9;
/** Baseline, extended and progressive. */
const FRAME_HEADERS = [0xffc0, 0xffc1, 0xffc2];
/** EXIF and XMP, IPTC, and comments. The colour profile stays. */
const METADATA = [0xffe1, 0xffed, 0xfffe];

/**
 * An encoder's output with its metadata cut out, or null unless it is a whole JPEG inside the
 * limits. Its pixels must be upright already, since the EXIF orientation goes with the rest.
 */
export function checkedJpeg(encoded: Uint8Array): Jpeg | null {
  const view = new DataView(encoded.buffer, encoded.byteOffset, encoded.length);
  const word = (at: number): number =>
    at >= 0 && at + 2 <= view.byteLength ? view.getUint16(at) : 0;
  if (word(0) !== START_OF_IMAGE || word(encoded.length - 2) !== END_OF_IMAGE) return null;

  const kept = new Uint8Array(encoded.length);
  let length = 0;
  const keep = (from: number, to: number): void => {
    const part = encoded.subarray(from, to);
    kept.set(part, length);
    length += part.length;
  };

  let size: Size | null = null;
  let at = 2;
  keep(0, at);
  while (word(at) !== START_OF_SCAN) {
    const marker = word(at);
    if (marker < 0xff00) return null;
    const end = at + 2 + word(at + 2);
    if (FRAME_HEADERS.includes(marker)) size = { height: word(at + 5), width: word(at + 7) };
    if (!METADATA.includes(marker)) keep(at, end);
    at = end;
  }
  keep(at, encoded.length);

  if (!size || Math.max(size.width, size.height) > limits.photoLongSide) return null;
  return length <= limits.photoBytes ? { ...size, bytes: kept.slice(0, length) } : null;
}
