import sharp from 'sharp';

/** A real JPEG, different for each `shade`. */
export function jpeg(shade = 0, width = 32, height = 24): Promise<Buffer> {
  const background = { r: (shade * 37) % 256, g: (shade * 101) % 256, b: 128 };
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}
