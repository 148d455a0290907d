const SHARED_COLORS = {
  primary: '#6246EA',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#F1EDFF',
  onPrimarySurface: 'rgba(255, 255, 255, 0.16)',
  onPrimaryTrack: 'rgba(20, 10, 70, 0.24)',
  primaryDeep: '#4A31C7',
  // Avatars keep white initials in both themes, so they do not follow `accent`.
  firstPartner: '#4A31C7',
  secondPartner: '#D63463',
  star: '#F5A800',
  destructive: '#C4263C',
  scrim: 'rgba(16, 12, 36, 0.55)',
};

export const LIGHT_THEME = {
  isDark: false,
  headerGradient: ['#6D4FF2', '#4F35D2'],
  colors: {
    ...SHARED_COLORS,
    link: '#4A31C7',
    accent: '#DB3A68',
    accentText: '#B81E4D',
    accentTint: '#FDE3EB',
    background: '#F6F3FF',
    surface: '#FFFFFF',
    tint: '#E9E4FF',
    text: '#1C1740',
    muted: '#645F8C',
    border: '#E6E1F7',
    borderStrong: '#B4ABDD',
    inverse: '#1C1740',
    onInverse: '#FFFFFF',
    inverseLink: '#C9BDFF',
    michelin: '#BD2333',
    danger: '#B81E34',
    dangerTint: '#FDE7EA',
    success: '#0B6455',
    chartBar: '#A793F9',
    claimed: '#6246EA',
  },
  shadows: {
    card: '0 4px 16px rgba(74, 49, 199, 0.06)',
    floating: '0 6px 20px rgba(28, 23, 64, 0.14)',
  },
};

export const DARK_THEME = {
  isDark: true,
  headerGradient: ['#46309F', '#281B6B'],
  colors: {
    ...SHARED_COLORS,
    firstPartner: '#6F55F0',
    scrim: 'rgba(0, 0, 0, 0.7)',
    link: '#B3A3FF',
    accent: '#FF7DA1',
    accentText: '#FF7DA1',
    accentTint: '#43203F',
    background: '#100C24',
    surface: '#1D1839',
    tint: '#2D2560',
    text: '#F4F1FF',
    muted: '#ABA6D3',
    border: '#2F2857',
    borderStrong: '#5B5294',
    inverse: '#F4F1FF',
    onInverse: '#1C1740',
    inverseLink: '#4A31C7',
    michelin: '#FF8793',
    danger: '#FF8793',
    dangerTint: '#451D33',
    success: '#6FDCC4',
    chartBar: '#7C64F0',
    claimed: '#8E77FF',
  },
  shadows: {
    card: '0 4px 16px rgba(0, 0, 0, 0.2)',
    floating: '0 6px 20px rgba(0, 0, 0, 0.45)',
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, page: 16 };
export const RADII = { field: 12, button: 16, card: 18, dialog: 24, tabBar: 28, pill: 999 };
export const SIZES = { touchTarget: 44, button: 52, tabBar: 68, addButton: 56 };

const FONTS = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

export const TYPOGRAPHY = {
  hero: { fontFamily: FONTS.bold, fontSize: 48, lineHeight: 56, letterSpacing: -1 },
  display: { fontFamily: FONTS.bold, fontSize: 38, lineHeight: 46, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  itemTitle: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 1.5;
/** Display figures are already large; a greater scale would push the longest out of their line. */
export const MAX_DISPLAY_FONT_SCALE = 1.1;

export const CATEGORY_STYLES = {
  restaurant: { icon: 'restaurant', color: '#E2562B', colorOnDark: '#FF8A63' },
  cafe: { icon: 'cafe', color: '#A5672F', colorOnDark: '#E0A76F' },
  bar: { icon: 'wine', color: '#B23A9E', colorOnDark: '#EB84D9' },
  activity: { icon: 'bicycle', color: '#12907A', colorOnDark: '#4FD1B8' },
  travel: { icon: 'airplane', color: '#2677DD', colorOnDark: '#74B0FF' },
  other: { icon: 'sparkles', color: '#6B7190', colorOnDark: '#AEB4D4' },
};

export const GRADE_COLORS = {
  S: { fill: '#FFE9A8', text: '#6E4B00' },
  A: { fill: '#E4DDFF', text: '#4A31C7' },
  B: { fill: '#D5F1EA', text: '#0B6455' },
  C: { fill: '#E9E8F0', text: '#55527A' },
};

/** The roulette wheel's segments repeat these. */
export const WHEEL_COLORS = [
  { fill: '#6246EA', text: '#FFFFFF' },
  { fill: '#E9E4FF', text: '#1C1740' },
  { fill: '#FFD9E3', text: '#1C1740' },
  { fill: '#CDC2FF', text: '#1C1740' },
  { fill: '#FFEDBF', text: '#1C1740' },
];

/** The fill opacity of an area, indexed by its shade step. */
export const CLAIM_OPACITIES = [0, 0.4, 0.65, 0.95];
