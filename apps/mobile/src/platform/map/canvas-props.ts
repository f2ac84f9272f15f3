import type { OutlineStyle } from '@field-repair/core/places/outline';
import type { View } from './scene.ts';

export interface CanvasProps {
  base: string | OutlineStyle;
  view: View;
  trail: GeoJSON.MultiLineString;
  color: string;
  onBaseFailed: () => void;
}
