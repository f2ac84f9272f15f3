import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button.tsx';
import { Icon, type IconName } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text, useLargeText } from './text.tsx';
import { useColors } from './theme.tsx';
import { radius, space, type Tone } from './tokens.ts';

/** In characters. A longer text would be squeezed into a column, so the button goes under it. */
const WORDS_BESIDE_BUTTON = 50;

export interface BannerProps {
  tone: Tone;
  icon?: IconName;
  message: string;
  detail?: string;
  /** The button that fixes the cause. */
  action?: { label: string; onPress: () => unknown };
}

export function Banner({ tone, icon, message, detail, action }: BannerProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Wash`];
  const wordy = useLargeText() || message.length + (detail?.length ?? 0) > WORDS_BESIDE_BUTTON;
  return (
    <Row wrap gap="none" style={[styles.banner, { backgroundColor }]}>
      <Row top gap="md" pad="md" style={[styles.words, wordy && styles.wholeLine]}>
        <Icon name={icon ?? 'alert'} color={tone} />
        <Column grow role={tone === 'red' ? 'alert' : 'status'}>
          <Text strong color={tone}>
            {message}
          </Text>
          {detail ? <Text>{detail}</Text> : null}
        </Column>
      </Row>
      {action && <Button kind="plain" {...action} style={wordy && styles.under} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.paper, justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: space.xxl * 6 },
  under: { marginTop: -space.md },
  wholeLine: { flexBasis: '100%' },
});
