import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import type { BoxProps, TargetProps, WordsProps } from './element-props.ts';
import './elements.css';
import { motion, PRESSED_OPACITY } from './tokens.ts';

/*
 * One DOM element each. react-native-web's View, Text and Pressable bring a dozen hooks and several
 * wrappers for layout events, responders and hover, which cost more than the element itself.
 */

export const Svg = 'svg';
export const Path = 'path';

/** react-native-web's StyleSheet is also the function that turns styles into classes. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

function look(base: string, ...styles: unknown[]): { className: string; style?: CSSProperties } {
  const [classes, inline] = resolve(styles);
  return { className: `${base} ${classes}`, style: inline ?? undefined };
}

export function Box({ accessible, style, ...rest }: BoxProps): ReactElement {
  return <div {...rest} {...look('box', style)} />;
}

export function Words(props: WordsProps): ReactElement {
  const { numberOfLines: lines, selectable, maxFontSizeMultiplier, style, ...rest } = props;
  const kind = !lines ? 'words' : lines === 1 ? 'words one-line' : 'words few-lines';
  return (
    <div
      dir="auto"
      aria-level={rest.role === 'heading' ? 1 : undefined}
      {...rest}
      {...look(kind, style, lines !== 1 && lines && { WebkitLineClamp: lines })}
    />
  );
}

export function Target({ onPress, style, ...rest }: TargetProps): ReactElement {
  return (
    <button
      type="button"
      {...rest}
      {...look('box target', styles.target, style)}
      onClick={(event) => onPress(event as unknown as GestureResponderEvent)}
    />
  );
}

export function RisingBox({ style, ...rest }: BoxProps): ReactElement {
  return <Box {...rest} style={[styles.rising, style]} />;
}

// React Native's types do not know the browser's properties.
const browserStyles: Record<'target' | 'rising', object> = {
  target: { '--pressed': String(PRESSED_OPACITY) },
  rising: {
    animationKeyframes: { from: { transform: `translateY(${motion.riseFrom}px)` } },
    animationDuration: `${motion.riseMs}ms`,
    animationTimingFunction: 'ease-out',
  },
};
const styles = StyleSheet.create(browserStyles);
