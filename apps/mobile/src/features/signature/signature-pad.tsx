import { limits, SIGNATURE_BOX } from '@field-repair/core';
import { useLingui } from '@lingui/react/macro';
import { useRef, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { themedStyles } from '../../ui/theme.tsx';
import { radius, size } from '../../ui/tokens.ts';
import { SignatureInk } from './signature-ink.tsx';

export type Strokes = number[][];

function hasRoom(strokes: Strokes): boolean {
  return strokes.reduce((count, stroke) => count + stroke.length / 2, 0) < limits.signaturePoints;
}

interface SignaturePadProps {
  strokes: Strokes;
  onChange: Dispatch<SetStateAction<Strokes>>;
}

export function SignaturePad({ strokes, onChange }: SignaturePadProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const width = useRef<number>(SIGNATURE_BOX.width);
  // Android measures `locationX` from whichever view is under the finger, so only the first counts.
  const corner = useRef({ x: 0, y: 0 });

  function pointOf({ nativeEvent }: GestureResponderEvent): number[] {
    const inBox = (offset: number, max: number): number =>
      Math.min(max, Math.max(0, Math.round((offset * SIGNATURE_BOX.width) / width.current)));
    return [
      inBox(nativeEvent.pageX - corner.current.x, SIGNATURE_BOX.width),
      inBox(nativeEvent.pageY - corner.current.y, SIGNATURE_BOX.height),
    ];
  }

  return (
    <View
      role="group"
      aria-label={t`Sign here`}
      style={[styles.pad, browserLeavesTouches]}
      onLayout={(event) => (width.current = event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        const { pageX, pageY, locationX, locationY } = event.nativeEvent;
        corner.current = { x: pageX - locationX, y: pageY - locationY };
        const point = pointOf(event);
        onChange((all) => (hasRoom(all) ? [...all, point] : all));
      }}
      onResponderMove={(event) => {
        const point = pointOf(event);
        onChange((all) =>
          hasRoom(all) ? [...all.slice(0, -1), [...(all.at(-1) ?? []), ...point]] : all,
        );
      }}
    >
      <View style={styles.baseline}>
        {strokes.length === 0 && <Text aria-hidden color="faded" center>{t`Sign here`}</Text>}
      </View>
      <SignatureInk signature={{ strokes }} />
    </View>
  );
}

const browserLeavesTouches = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

const useStyles = themedStyles((colors) => ({
  pad: { borderWidth: size.outline, borderColor: colors.edge, borderRadius: radius.control },
  baseline: {
    position: 'absolute',
    left: '8%',
    right: '8%',
    bottom: '20%',
    borderBottomWidth: size.outline,
    borderBottomColor: colors.rule,
    pointerEvents: 'none',
  },
}));
