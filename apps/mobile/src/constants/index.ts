/** Every text colour keeps a contrast of 4.5 on the gradient and on one layer of glass, never two. */
export const PALETTE = {
  indigo: '#2B216C',
  blue: '#29426D',
  green: '#004E38',
  text: '#FFFFFF',
  secondary: '#DFDFDF',
  muted: '#BFC2E9',
  mint: '#33DDA0',
  ink: '#0D3D3A',
  attention: '#FFD147',
  error: '#FFB4A4',
  low: '#8FD3FF',
  optimal: '#33DDA0',
  normal: '#DDE0FA',
  high: '#FFB4A4',
  featureFill: 'rgba(217,217,217,0.10)',
  featureLine: 'rgba(255,255,255,0.30)',
  glass: 'rgba(255,255,255,0.08)',
  line: 'rgba(255,255,255,0.15)',
  roundButton: 'rgba(255,255,255,0.20)',
  /** For pills, wells and fields that sit on a card. */
  inset: 'rgba(11,10,42,0.30)',
  tabBar: 'rgba(3,58,52,0.85)',
  sheet: '#322F70',
  scrim: 'rgba(0,0,0,0.75)',
  clear: 'rgba(0,0,0,0)',
  skeleton: 'rgba(255,255,255,0.12)',
  chartLine: '#B8C1F5',
  chartGlow: 'rgba(168,179,240,0.25)',
  referenceBar: '#9493BE',
  referenceBand: 'rgba(221,224,250,0.16)',
  optimalBand: 'rgba(51,221,160,0.24)',
  periodBand: 'rgba(255,209,71,0.14)',
  ringTrack: 'rgba(51,221,160,0.20)',
} as const;

export type Tone = keyof typeof PALETTE;

export const BACKDROP = {
  colors: [PALETTE.indigo, PALETTE.blue, PALETTE.green],
  locations: [0.2, 0.4, 0.8],
  start: { x: 0.2, y: 0.4 },
} as const;

export const SPACE = {
  xs: 4,
  sm: 8,
  between: 12,
  md: 16,
  gutter: 20,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;
export const RADIUS = { sm: 8, control: 12, card: 16, feature: 20, pill: 999 } as const;
export const DURATION = { quick: 150, push: 300, sweep: 1000 } as const;

export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.7;
/** A phone's layout stops growing here on a wide window. */
export const CONTENT_WIDTH = 600;
