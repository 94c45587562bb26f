/** Appends `opacity` (0 to 1) to a six-digit hex colour. */
export const withAlpha = (hexColor, opacity) => {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, '0')}`;
};

const WHITE = '#ffffff';
const BLACK = '#000000';
const JADE = '#50c878';
const AMBER = '#ffb347';
const RED = '#e74c3c';

export const colors = {
  background: '#0a0a0a',
  backgroundTop: '#083028',
  surface: '#0a2820',
  tabBar: '#093028',
  card: withAlpha(WHITE, 0.04),
  input: withAlpha(WHITE, 0.08),
  border: withAlpha(WHITE, 0.1),
  control: withAlpha(WHITE, 0.35),
  scrim: withAlpha(BLACK, 0.6),

  primary: JADE,
  primarySoft: withAlpha(JADE, 0.14),
  // White on jade has a contrast of only 2.1:1.
  onPrimary: BLACK,

  text: WHITE,
  textSecondary: '#b0b0b0',

  coral: '#ff7f50',
  amber: AMBER,
  purple: '#9370db',
  blue: '#3498db',
  danger: RED,
  dangerSoft: withAlpha(RED, 0.16),
  warningSoft: withAlpha(AMBER, 0.14),

  // Lighter tints for text: these three accents fall below 4.5:1 on the green surfaces.
  purpleText: '#c0a8f5',
  blueText: '#7cc0ee',
  dangerText: '#ff9488',

  black: BLACK,
  transparent: 'transparent',
};

export const gradients = {
  screen: [colors.backgroundTop, colors.background, colors.background],
  primary: ['#7be3a0', JADE, '#35a862'],
  photoScrim: [withAlpha(BLACK, 0), withAlpha(BLACK, 0.85)],
};

export const avatarColors = [JADE, colors.coral, AMBER, colors.purpleText, colors.blueText];

export const spacing = { xs: 4, sm: 8, gutter: 12, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 };

export const sizes = { touchTarget: 44, input: 48, header: 56, floatingButton: 56, tabBar: 60 };

export const opacities = { pressed: 0.65, disabled: 0.4 };

// Chinese body text needs a line height of at least 1.5.
export const typography = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 33, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 29, fontWeight: '600' },
  subheading: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 26 },
  label: { fontSize: 14, lineHeight: 21, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 22 },
  caption: { fontSize: 12, lineHeight: 18 },
};
