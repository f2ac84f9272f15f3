import { outlineStyle } from '@field-repair/core/places/outline';
import { use, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, Text, useColorScheme } from 'react-native';
import { loadGazetteer } from '../gazetteer.ts';
import { Canvas } from './canvas.tsx';
import type { MapProps } from './map-props.ts';
import { Pin } from './pin.tsx';
import { LABEL, offset, placeLabels, trailLine, viewOf, type Size } from './scene.ts';

// The outline does without its names when they cannot be fetched.
const gazetteer = loadGazetteer().catch(() => ({ placesNear: () => [] }));

export function LoadedMap({ size, ...map }: MapProps & { size: Size }): ReactElement | null {
  const { placesNear } = use(gazetteer);
  const dark = useColorScheme() === 'dark';
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const styleUrl = map.styleUrl === failedUrl ? null : map.styleUrl;
  const base = useMemo(() => styleUrl ?? outlineStyle({ dark }), [styleUrl, dark]);
  const view = viewOf(map, size, styleUrl === null);
  if (!view) return null;
  const [lng, lat] = view.center;

  return (
    <>
      <Canvas
        base={base}
        view={view}
        trail={trailLine(map)}
        color={map.colors.pin}
        onBaseFailed={() => setFailedUrl(map.styleUrl)}
      />
      {styleUrl === null &&
        placeLabels(placesNear({ lng, lat }), map, size, view).map(({ name, left, top }) => (
          <Text
            key={`${left} ${top}`}
            aria-hidden
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.label, dark && styles.onDark, { left, top }]}
          >
            {name}
          </Text>
        ))}
      <Pin {...map} at={map.pin ? offset(map.pin, view) : undefined} />
    </>
  );
}

// These belong to the outline's own palette, like the lettering printed on a paper map.
const styles = StyleSheet.create({
  label: { ...LABEL, position: 'absolute', fontSize: 12, textAlign: 'center', color: '#5C574C' },
  onDark: { color: '#ADABA4' },
});
