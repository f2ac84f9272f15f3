import type { ReactElement } from 'react';
import { Box } from './elements.tsx';
import { themedStyles } from './theme.tsx';
import { radius, space } from './tokens.ts';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Box style={[styles.done, { width: `${percent}%` }]} />
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.rule, overflow: 'hidden' },
  done: { height: space.sm, backgroundColor: colors.carbon },
}));
