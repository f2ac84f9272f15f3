import {
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { Column, Row } from './layout.tsx';
import { Text, typeStyle } from './text.tsx';
import { themedStyles, useColors } from './theme.tsx';
import { radius, size, space } from './tokens.ts';

export interface FieldProps extends Omit<TextInputProps, 'onChange' | 'style'> {
  label: string;
  /** For a field whose place or placeholder already says what it is. */
  hideLabel?: boolean;
  value: string;
  onChange: (text: string) => void;
  error?: string;
  hint?: string;
  before?: ReactNode;
  after?: ReactNode;
  center?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/**
 * The input owns its text. Writing typed text back into it would end a pinyin composition, so only
 * a value that came from elsewhere (a suggestion, a stepper) replaces the input.
 */
export function Field({
  label,
  hideLabel,
  value,
  onChange,
  error,
  hint,
  before,
  after,
  center,
  style,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const typed = useRef(value);
  const [seed, setSeed] = useState({ text: value, key: 0 });
  const [focused, setFocused] = useState(false);
  useLayoutEffect(() => {
    if (value === typed.current) return;
    typed.current = value;
    setSeed(({ key }) => ({ text: value, key: key + 1 }));
    setFocused(false);
  }, [value]);

  return (
    <Column gap="xs" style={style}>
      {!hideLabel && (
        <Text aria-hidden variant="small" strong color="faded">
          {label}
        </Text>
      )}
      <Row gap="none" style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
        {before}
        <TextInput
          key={seed.key}
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.faded}
          maxFontSizeMultiplier={2}
          {...input}
          autoFocus={input.autoFocus && seed.key === 0}
          defaultValue={seed.text}
          onChangeText={(text) => {
            typed.current = text;
            onChange(text);
          }}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            typeStyle('body'),
            input.multiline && styles.area,
            center && styles.center,
          ]}
        />
        {after}
      </Row>
      <FieldError message={error} />
      {!error && hint ? (
        <Text variant="small" color="faded">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  return message ? (
    <Text role="alert" strong color="red">
      {message}
    </Text>
  ) : null;
}

const useStyles = themedStyles((colors) => ({
  box: {
    borderWidth: size.outline,
    borderColor: colors.edge,
    borderRadius: radius.control,
    backgroundColor: colors.sheet,
  },
  focused: { borderColor: colors.carbon, backgroundColor: colors.carbonWash },
  wrong: { borderColor: colors.red },
  input: {
    flex: 1,
    width: '100%',
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.ink,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  area: { minHeight: size.textArea, textAlignVertical: 'top' },
  center: { textAlign: 'center', paddingHorizontal: 0 },
}));
