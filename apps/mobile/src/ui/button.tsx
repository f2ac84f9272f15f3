import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './icon.tsx';
import { Text } from './text.tsx';
import { themedStyles, useColors } from './theme.tsx';
import { radius, size, space, type ColorName } from './tokens.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

const inkOf = { main: 'onCarbon', outline: 'carbon', plain: 'carbon', danger: 'red' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has one `main` button at most. */
  kind?: keyof typeof inkOf;
  color?: ColorName;
  icon?: IconName;
  busy?: boolean;
  /** Shares a row with its neighbours, and wraps to a line of its own when it must. */
  grow?: boolean;
  /** Leaves most of the row to a neighbour that grows. */
  beside?: boolean;
}

export function Button({
  label,
  kind = 'outline',
  color = inkOf[kind],
  icon,
  busy,
  grow,
  beside,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={rest.disabled || busy}
      style={[styles.button, styles[kind], grow && styles.grow, beside && styles.beside, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant={kind === 'main' ? 'heading' : 'body'} strong center color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconName;
  color?: ColorName;
}

export function IconButton({ label, icon, color, style, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...rest} style={[useStyles().icon, style]}>
      <Icon name={icon} color={color ?? 'carbon'} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  main: { minHeight: size.mainButton, backgroundColor: colors.carbon },
  outline: { borderWidth: size.outline, borderColor: colors.carbon },
  danger: { borderWidth: size.outline, borderColor: colors.red },
  plain: {},
  grow: { flexGrow: 6 },
  beside: { flexGrow: 1 },
  icon: { alignItems: 'center', justifyContent: 'center' },
}));
