import type { View } from './scene.ts';

export interface CanvasProps {
  styleUrl: string;
  view: View;
  trail: GeoJSON.MultiLineString;
  color: string;
  onFailed: () => void;
}
