import { useLingui } from '@lingui/react/macro';
import { useRef, useState, type ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type RefreshControlProps,
} from 'react-native';
import { useColors } from './theme.tsx';
import { size } from './tokens.ts';

const PULL = 2 * size.target;

const fingerY = (event: GestureResponderEvent): number => event.nativeEvent.touches[0]?.pageY ?? 0;

/** react-native-web's RefreshControl does nothing. The scroll view arrives as the only child. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const { t } = useLingui();
  const { carbon } = useColors();
  const startY = useRef<number | null>(null);
  const [pulled, setPulled] = useState(false);

  return (
    <View
      style={styles.frame}
      onTouchStart={(event) => {
        const scroller = (event.currentTarget as unknown as HTMLElement).lastElementChild;
        startY.current = scroller?.scrollTop === 0 ? fingerY(event) : null;
      }}
      onTouchMove={(event) => {
        if (startY.current !== null) setPulled(fingerY(event) - startY.current > PULL);
      }}
      onTouchEnd={() => {
        if (pulled) props.onRefresh?.();
        setPulled(false);
      }}
      onTouchCancel={() => setPulled(false)}
    >
      {(pulled || props.refreshing) && (
        <ActivityIndicator aria-label={t`Refreshing`} color={carbon} style={styles.spinner} />
      )}
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, spinner: { height: size.target } });
