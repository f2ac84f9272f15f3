import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TargetProps } from './element-props.ts';
import { Target } from './elements.tsx';
import { isSecondTap } from './second-tap.ts';
import { size } from './tokens.ts';

export interface TouchableProps extends Omit<TargetProps, 'onPress'> {
  onPress: () => unknown;
  /** For steppers and suggestions, where quick taps are each meant. */
  repeatable?: boolean;
}

/**
 * Everything that can be tapped. Taps answer at once, so the second half of a double tap would land
 * on whatever the first put under the thumb: Start work, then Settle. It is ignored here.
 */
export function Touchable({ onPress, repeatable, style, ...rest }: TouchableProps): ReactElement {
  return (
    <Target
      role="button"
      {...rest}
      onPress={(event) => {
        if (!isSecondTap(event) || repeatable) onPress();
      }}
      style={[styles.target, style, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  disabled: { opacity: 0.45 },
});
