import * as z from 'zod';
import { limits } from '../limits.ts';

/** Signatures are stored in this box, whatever the size of the screen they were drawn on. */
export const SIGNATURE_BOX = { width: 1000, height: 600 } as const;

export const signatureSchema = z
  .object({
    strokes: z
      .array(z.array(z.int().min(0).max(SIGNATURE_BOX.width)).min(2))
      .min(1)
      .describe('Each stroke is x, y, x, y, … in a box 1000 wide and 600 high'),
  })
  .refine(({ strokes }) => strokes.every((stroke) => stroke.length % 2 === 0), {
    error: 'each stroke must be pairs of x and y',
  })
  .refine(({ strokes }) => strokes.flat().length <= 2 * limits.signaturePoints, {
    error: `must have at most ${limits.signaturePoints} points`,
  });
export type Signature = z.infer<typeof signatureSchema>;

/** SVG path data. With round line caps, a stroke of one point shows as a dot. */
export function signaturePath({ strokes }: Signature): string {
  return strokes.map((stroke) => `M${stroke.slice(0, 2).join(' ')}L${stroke.join(' ')}`).join('');
}
