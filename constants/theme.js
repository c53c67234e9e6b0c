export const COLORS = {
  text: '#10263F',
  textSecondary: '#566779',
  primary: '#183A5D',
  link: '#0A7594',
  accent: '#F8C009',
  accentLight: '#FFE08A',
  cyan: '#24C6DC',
  success: '#10A372',
  danger: '#B4202F',
  page: '#F3F6FA',
  card: '#FFFFFF',
  divider: '#E2E8F0',
  outline: '#C5D0DC',
  input: '#F8FAFC',
  inputBorder: '#8493A5',
  skeleton: '#E4EBF3',
  scrim: 'rgba(10, 24, 42, 0.55)',
  viewfinder: '#22364B',
  onPrimary: '#FFFFFF',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#EAF4F9',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  headerTrack: 'rgba(255, 255, 255, 0.24)',
  headerInset: 'rgba(8, 28, 50, 0.36)',
  transparent: 'transparent',
};

export const GRADIENTS = {
  header: [COLORS.primary, COLORS.link],
  accent: [COLORS.accentLight, COLORS.accent],
};

export const CHART_COLORS = [COLORS.primary, COLORS.cyan, COLORS.link];

export const PRIORITY_COLORS = { high: '#E5383B', medium: '#E08700', low: COLORS.success };

/** Text and fill pairs for badges, tiles and notices. Each has a contrast ratio of at least 4.5. */
export const TONES = {
  info: { text: '#0A6480', fill: '#DFF3F9' },
  success: { text: '#0B6B49', fill: '#DCF5E9' },
  warning: { text: '#7A5000', fill: '#FFF2CC' },
  danger: { text: COLORS.danger, fill: '#FDE6E8' },
  neutral: { text: '#465669', fill: '#E9EEF4' },
  violet: { text: '#5336B8', fill: '#ECE8FD' },
  accent: { text: COLORS.text, fill: COLORS.accent },
  header: { text: COLORS.onHeader, fill: COLORS.headerInset },
};

/** Each weight is its own family: Android ignores a custom font when `fontWeight` is set. */
export const FONTS = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
};

/** Variants that can hold a name have a line height of at least 1.4, which Devanagari marks need. */
export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extraBold, fontSize: 36, lineHeight: 48, letterSpacing: -0.7 },
  figure: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 37, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 19, lineHeight: 27, letterSpacing: -0.2 },
  section: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  value: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 19 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 17 },
};

/**
 * Upper bounds on the system text scale: for content, for bars that cannot scroll, and for a
 * header's title or labels that share one line of a 360-point screen.
 */
export const MAX_FONT_SCALE = { content: 2, bar: 1.3, singleLine: 1.1 };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const RADII = { badge: 9, tile: 12, input: 14, notice: 16, card: 20, sheet: 28, pill: 999 };

export const SIZES = { touchTarget: 44, chip: 36, input: 50, button: 52, floatingButton: 58 };

export const SHADOWS = {
  card: { boxShadow: '0 2px 8px rgba(16, 38, 63, 0.06)' },
  raised: { boxShadow: '0 3px 10px rgba(16, 38, 63, 0.12)' },
  floating: { boxShadow: '0 6px 16px rgba(16, 38, 63, 0.24)' },
};

export const DURATIONS_MS = { short: 160, medium: 240, pulse: 900 };
