import { useState, type ReactElement } from 'react';
import { Canvas } from './canvas.tsx';
import type { MapProps } from './map-props.ts';
import { OutlineMap } from './outline-map.tsx';
import { Pin } from './pin.tsx';
import { offset, trailLine, viewOf, type Size } from './scene.ts';

export function LoadedMap({ size, ...map }: MapProps & { size: Size }): ReactElement | null {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const styleUrl = map.styleUrl === failedUrl ? null : map.styleUrl;
  const view = viewOf(map, size, styleUrl === null);
  if (!view) return null;

  return (
    <>
      {styleUrl === null ? (
        <OutlineMap {...map} size={size} view={view} />
      ) : (
        <Canvas
          styleUrl={styleUrl}
          view={view}
          trail={trailLine(map)}
          color={map.colors.pin}
          onFailed={() => setFailedUrl(styleUrl)}
        />
      )}
      <Pin {...map} at={map.pin ? offset(map.pin, view) : undefined} />
    </>
  );
}
