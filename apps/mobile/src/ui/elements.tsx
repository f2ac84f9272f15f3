import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Animated, Easing, Pressable, Text, View } from 'react-native';
import type { BoxProps, TargetProps, WordsProps } from './element-props.ts';
import { motion, PRESSED_OPACITY } from './tokens.ts';

// What all else is drawn with. A view that measures itself or follows a finger uses `View` itself.

export { Path, Svg } from 'react-native-svg';

export const Box: ComponentType<BoxProps> = View;

export const Words: ComponentType<WordsProps> = Text;

const dimmed = { opacity: PRESSED_OPACITY };

/** Dims while it is pressed. */
export function Target({ style, ...rest }: TargetProps): ReactElement {
  return <Pressable {...rest} style={({ pressed }) => [style, pressed && dimmed]} />;
}

const rise = { toValue: 0, duration: motion.riseMs, easing: Easing.out(Easing.cubic) };

/** Slides up into its place when it appears. */
export function RisingBox({ style, ...rest }: BoxProps): ReactElement {
  const [translateY] = useState(() => new Animated.Value(motion.riseFrom));
  useEffect(() => {
    const rising = Animated.timing(translateY, { ...rise, useNativeDriver: true });
    rising.start();
    return () => rising.stop();
  }, [translateY]);
  return <Animated.View {...rest} style={[style, { transform: [{ translateY }] }]} />;
}
