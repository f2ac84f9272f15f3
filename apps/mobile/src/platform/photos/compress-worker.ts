import { checkedJpeg, encodings, fitWithin, type Jpeg } from './jpeg.ts';

async function compress(file: Blob): Promise<Jpeg | null> {
  // Decoding applies the EXIF orientation.
  const picture = await createImageBitmap(file);
  try {
    for (const { longSide, quality } of encodings) {
      const { width, height } = fitWithin(picture, longSide);
      const canvas = new OffscreenCanvas(width, height);
      const pen = canvas.getContext('2d');
      if (!pen) return null;
      // What is transparent would come out black.
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, width, height);
      pen.imageSmoothingQuality = 'high';
      pen.drawImage(picture, 0, 0, width, height);
      const encoded = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      const jpeg = checkedJpeg(new Uint8Array(await encoded.arrayBuffer()));
      if (jpeg) return jpeg;
    }
    return null;
  } finally {
    picture.close();
  }
}

self.onmessage = async ({ data }: MessageEvent<Blob>): Promise<void> => {
  self.postMessage(await compress(data).catch(() => null));
};
