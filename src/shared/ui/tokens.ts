/** Every colour, size and radius of the app. Tailwind's theme is built from here. */
export const colors = {
  accent: '#FF385C',
  'accent-deep': '#E00B41',
  'accent-wash': '#FFE4E9',
  page: '#FFFFFF',
  panel: '#F7F7F7',
  line: '#EDEDED',
  'line-firm': '#DDDDDD',
  'text-main': '#222222',
  'text-soft': '#3F3F3F',
  'text-faint': '#6A6A6A',
  good: '#0B6E63',
  'good-wash': '#E4F5F1',
  photo: '#F5A300',
  fog: '#39424E',
  ground: '#E6E6E6',
  scrim: '#000000',
} as const;

export const FOG_OPACITY = 0.75;
/** The fog on a trip's card, where the place must be readable. */
export const THIN_FOG_OPACITY = 0.24;

/** Font size and line height. */
export const typeScalePx = {
  display: [26, 34],
  title: [22, 29],
  heading: [17, 23],
  lead: [15, 20],
  body: [14, 20],
  label: [13, 18],
  caption: [12, 16],
  micro: [11, 14],
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  strong: 'Inter_700Bold',
} as const;

export const spacingPx = {
  0: 0,
  px: 1,
  1: 4,
  2: 8,
  3: 12,
  4: 16,
  5: 20,
  6: 24,
  7: 28,
  8: 32,
  touch: 44,
  button: 52,
  'tab-bar': 60,
  emblem: 72,
  cover: 178,
  column: 480,
} as const;

export const radiiPx = { card: 12, sheet: 24, full: 999 } as const;

export const iconPx = { small: 16, regular: 20, tab: 24, emblem: 32 } as const;

export const floatingShadow = {
  boxShadow: '0 4px 16px rgba(0, 0, 0, 0.08)',
} as const;
