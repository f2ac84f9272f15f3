import type { ReactNode } from 'react';
import type {
  AccessibilityProps,
  GestureResponderEvent,
  StyleProp,
  TextProps,
  ViewStyle,
} from 'react-native';

/** What React Native and the browser both understand under the same name. */
type Described = Pick<
  AccessibilityProps,
  | 'role'
  | 'aria-busy'
  | 'aria-checked'
  | 'aria-hidden'
  | 'aria-label'
  | 'aria-selected'
  | 'aria-valuemax'
  | 'aria-valuemin'
  | 'aria-valuenow'
>;

/** One that holds something absolute, or lies over it, must say `position: 'relative'`. */
export interface BoxProps extends Described {
  /** A phone's screen reader takes it as one thing. */
  accessible?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export type WordsProps = Described &
  Pick<TextProps, 'style' | 'children' | 'numberOfLines' | 'selectable' | 'maxFontSizeMultiplier'>;

export interface TargetProps extends Omit<BoxProps, 'accessible'> {
  disabled?: boolean;
  onPress: (event: GestureResponderEvent) => void;
}
