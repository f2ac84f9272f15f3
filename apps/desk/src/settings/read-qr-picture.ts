/** The reader misses small codes in a shrunk picture and large ones in a grainy one. */
const LONG_SIDES = [1000, 500, 2000];

/** The text of the QR code in a picture, or null. The picture never leaves the browser. */
export async function readQrPicture(file: Blob): Promise<string | null> {
  const { default: jsQR } = await import('jsqr');
  const picture = await createImageBitmap(file).catch(() => null);
  if (!picture) return null;
  for (const longSide of LONG_SIDES) {
    const scale = longSide / Math.max(picture.width, picture.height);
    const width = Math.ceil(picture.width * scale);
    const height = Math.ceil(picture.height * scale);
    const canvas = new OffscreenCanvas(width, height).getContext('2d');
    if (!canvas) break;
    // A transparent ground would read as black.
    canvas.fillStyle = 'white';
    canvas.fillRect(0, 0, width, height);
    canvas.drawImage(picture, 0, 0, width, height);
    const code = jsQR(canvas.getImageData(0, 0, width, height).data, width, height);
    if (code?.data) return code.data;
  }
  return null;
}
