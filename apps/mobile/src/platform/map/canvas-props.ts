import type { OutlineStyle } from '@field-repair/core/places/outline';
import type { MapProps } from './map-props.ts';
import type { View } from './scene.ts';

export interface CanvasProps {
  base: string | OutlineStyle;
  view: View;
  drawn: GeoJSON.FeatureCollection;
  colors: MapProps['colors'];
  onBaseFailed: () => void;
}
