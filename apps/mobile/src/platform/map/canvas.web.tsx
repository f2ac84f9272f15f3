import type * as MapLibre from 'maplibre-gl';
import { use, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { CanvasProps } from './canvas-props.ts';
import { TRAIL, trailLayer } from './scene.ts';

// Served as published, since the library finds its worker beside its own address.
const FOLDER = '/maplibre';

const stylesheet = document.createElement('link');
stylesheet.rel = 'stylesheet';
stylesheet.href = `${FOLDER}/maplibre-gl.css`;
document.head.append(stylesheet);

const library = import(/* @metro-ignore */ `${FOLDER}/maplibre-gl.mjs`) as Promise<typeof MapLibre>;
// `use` hands a failure to the map's error boundary, perhaps only later.
library.catch(() => undefined);

/** It takes no gestures, so a thumb on it scrolls the screen. */
export function Canvas({ base, view, trail, color, onBaseFailed }: CanvasProps): ReactElement {
  const { Map } = use(library);
  const container = useRef<HTMLDivElement>(null);
  const shown = useRef<MapLibre.Map>(null);

  const draw = useEffectEvent(() => {
    const map = shown.current;
    if (!map) return;
    const source = map.getSource<MapLibre.GeoJSONSource>(TRAIL);
    if (source) void source.setData(trail);
    else map.addSource(TRAIL, { type: 'geojson', data: trail }).addLayer(trailLayer(color));
    map.setPaintProperty(TRAIL, 'line-color', color);
    map.jumpTo(view);
  });
  const fail = useEffectEvent(onBaseFailed);

  useEffect(() => {
    if (!container.current) return;
    const map = new Map({
      container: container.current,
      style: base,
      interactive: false,
      attributionControl: typeof base === 'string' && {},
    });
    // Until its worker has drawn the land, and for good if that cannot load, all would be sea.
    map.getCanvas().style.opacity = '0';
    map.once('load', () => (map.getCanvas().style.opacity = '1'));
    map.once('style.load', () => {
      shown.current = map;
      draw();
    });
    // A style can come from the browser's cache while its tiles cannot.
    map.on('error', () => fail());
    return () => {
      shown.current = null;
      map.remove();
    };
  }, [Map, base]);

  useEffect(() => draw(), [trail, view, color]);

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}
