import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { palettes, size, space } from './tokens.ts';

const { sheet, edge, red } = palettes.light;

/** The app's icon without its ground: a docket with a tear line and a tick. */
export function Logo(): ReactElement {
  return (
    <Svg aria-hidden width={size.icon} height={space.xxl} viewBox="0 0 24 32" style={beforeText}>
      <Path d="M2 0h20l2 2v6a2 2 0 0 0 0 4v18l-2 2H2l-2-2V12a2 2 0 0 0 0-4V2z" fill={sheet} />
      <Path d="M4 10h17" stroke={edge} strokeDasharray="2.5 2" />
      <Path
        d="M6.5 21.5l4 4 7.5-8.5"
        fill="none"
        stroke={red}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const beforeText = { marginRight: space.sm, flexShrink: 0 };
