/** The values of LOOK.md. Nothing outside ui/ holds a raw colour or size. */

const light = {
  board: '#EEE9DC',
  sheet: '#FFFEFA',
  ink: '#1C1B19',
  faded: '#5C574C',
  rule: '#D6CFBD',
  edge: '#847D6C',
  binding: '#1B2A6B',
  bindingWash: '#32418A',
  onBinding: '#FFFEFA',
  onBindingFaded: '#C3CAEE',
  carbon: '#2238A8',
  onCarbon: '#FFFFFF',
  red: '#B3261E',
  amber: '#855000',
  green: '#17663A',
  carbonWash: '#E6E9FA',
  redWash: '#FBE7E3',
  amberWash: '#FBEFD0',
  greenWash: '#E0F1E4',
  fadedWash: '#EEE9DC',
  scrim: '#0B0C10A6',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  board: '#121317',
  sheet: '#1F2128',
  ink: '#F1EEE6',
  faded: '#ADABA4',
  rule: '#393C46',
  edge: '#82858F',
  binding: '#1A2247',
  bindingWash: '#2E3869',
  onBinding: '#F1EEE6',
  onBindingFaded: '#C3CAEE',
  carbon: '#A9B8FF',
  onCarbon: '#10163A',
  red: '#FF9C8F',
  amber: '#F2BD62',
  green: '#7FD6A0',
  carbonWash: '#262D52',
  redWash: '#432523',
  amberWash: '#3A2F18',
  greenWash: '#1B3527',
  fadedWash: '#2B2D35',
  scrim: '#000000B3',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** The colours that carry a meaning. Each has a wash to stand on. */
export type Tone = 'carbon' | 'red' | 'amber' | 'green' | 'faded';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { paper: 4, control: 6, sheet: 14, round: 999 } as const;

export const size = {
  hairline: 1,
  outline: 1.5,
  stroke: 2,
  dot: 12,
  smallIcon: 18,
  icon: 24,
  largeIcon: 40,
  target: 48,
  mainButton: 56,

  textArea: 96,
  chart: 88,
  mapStrip: 132,
  map: 260,
  paymentCode: 300,
  /** On a tablet or a desktop browser the app stays a column. */
  column: 640,
} as const;

export const PRESSED_OPACITY = 0.65;

export const motion = { riseFrom: 96, riseMs: 140 } as const;

export const type = {
  figure: { fontSize: 36, lineHeight: 44, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 19, lineHeight: 26, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
} as const;
export type TextVariant = keyof typeof type;
