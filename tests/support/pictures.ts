import type sharpModule from 'sharp';

type Sharp = typeof sharpModule;

const CORNERS = ['red', 'green', 'blue', 'yellow'] as const;
const RGB = { red: [220, 0, 0], green: [0, 170, 0], blue: [0, 0, 220], yellow: [240, 220, 0] };
const NAMED = { ...RGB, white: [255, 255, 255], black: [0, 0, 0] };

/** Top left, top right, bottom left, bottom right. */
export const UPRIGHT = [...CORNERS];

/** Which upright corner each stored corner holds, for each EXIF orientation. */
const STORED_CORNERS: Record<number, number[]> = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [1, 3, 0, 2],
  7: [3, 1, 2, 0],
  8: [2, 0, 3, 1],
};

/** Test pictures, and a way to tell which way up one is. Jest must bring its own `sharp`. */
export function picturesBy(sharp: Sharp) {
  const quarters = (pixels: number[][], width: number, height: number) =>
    sharp(Buffer.from(pixels.flat()), {
      raw: { width: 2, height: 2, channels: pixels[0].length as 3 | 4 },
    }).resize(width, height, { fit: 'fill', kernel: 'nearest' });

  return {
    /** A camera's file: `width` by `height` when upright, with a GPS position in its EXIF. */
    shot(width: number, height: number, orientation = 1) {
      const pixels = STORED_CORNERS[orientation].map((corner) => RGB[CORNERS[corner]]);
      return (orientation > 4 ? quarters(pixels, height, width) : quarters(pixels, width, height))
        .withMetadata({ orientation })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 13/1 56/1' } })
        .jpeg({ quality: 95, optimiseCoding: false })
        .toBuffer();
    },

    /** A PNG whose bottom right quarter is transparent. */
    screenshot(width: number, height: number) {
      const opaque = CORNERS.slice(0, 3).map((name) => [...RGB[name], 255]);
      return quarters([...opaque, [0, 0, 0, 0]], width, height)
        .png()
        .toBuffer();
    },

    /** The hardest case for an encoder: at the usual quality it is far over the limit. */
    noise(side: number) {
      const noise = { type: 'gaussian', mean: 128, sigma: 90 } as const;
      const create = { width: side, height: side, channels: 3, background: 'grey', noise } as const;
      return sharp({ create }).jpeg({ quality: 95 }).toBuffer();
    },

    /** What a viewer that knows nothing of EXIF would see. */
    async inspect(bytes: Buffer) {
      const { format, width, height, exif } = await sharp(bytes).metadata();
      const small = await sharp(bytes).resize(4, 4, { fit: 'fill' }).raw().toBuffer();
      const corners = [0, 3, 12, 15].map((index) => {
        const away = (rgb: number[]) => Math.hypot(...rgb.map((v, i) => v - small[index * 3 + i]));
        return Object.entries(NAMED).sort(([, a], [, b]) => away(a) - away(b))[0][0];
      });
      return { format, width, height, hasExif: exif !== undefined, corners };
    },
  };
}
