const LIGHT_SCHEME = {
  isDark: false,
  screen: '#F1F5F9',
  card: '#FFFFFF',
  control: '#F1F5F9',
  controlOnScreen: '#E2E8F0',
  controlSelected: '#FFFFFF',
  border: '#E2E8F0',
  track: '#DCE3EC',
  switchTrack: '#8695AA',
  switchThumb: '#FFFFFF',
  scrim: '#020617',
  cardShadow: '0px 2px 8px rgba(15, 23, 42, 0.05)',
  raisedShadow: '0px 1px 3px rgba(15, 23, 42, 0.16)',
  overlayShadow: '0px 12px 32px rgba(15, 23, 42, 0.2)',

  text: '#0F172A',
  secondaryText: '#526178',
  invisibleText: '#0F172A00',
  accent: '#1E88FF',
  accentText: '#0D62CA',
  filled: '#0F6CDD',
  onFilled: '#FFFFFF',
  destructive: '#DC2626',
  onDestructive: '#FFFFFF',
  success: '#147538',
  warning: '#8A5A09',
  error: '#C81E1E',

  counterOutline: '#C2570C',
  counterFill: '#FFF7ED',
  counterText: '#B14D08',
  gridLine: '#EEF2F7',
  staffLine: '#64748B',
  finalRow: 'rgba(30, 136, 255, 0.07)',

  tints: {
    neutral: '#F1F5F9',
    accent: 'rgba(30, 136, 255, 0.11)',
    success: 'rgba(22, 163, 74, 0.11)',
    warning: 'rgba(245, 158, 11, 0.13)',
    error: 'rgba(220, 38, 38, 0.08)',
  },
};

const DARK_SCHEME = {
  isDark: true,
  screen: '#0D1117',
  card: '#182230',
  control: '#131922',
  controlOnScreen: '#263242',
  controlSelected: '#3A4A61',
  border: '#263242',
  track: '#2E3C50',
  switchTrack: '#64748B',
  switchThumb: '#FFFFFF',
  scrim: '#000000',
  cardShadow: '0px 2px 8px rgba(0, 0, 0, 0.25)',
  raisedShadow: '0px 1px 3px rgba(0, 0, 0, 0.4)',
  overlayShadow: '0px 12px 32px rgba(0, 0, 0, 0.6)',

  text: '#F8FAFC',
  secondaryText: '#9CABBF',
  invisibleText: '#F8FAFC00',
  accent: '#00E592',
  accentText: '#00E592',
  filled: '#00E592',
  onFilled: '#04261A',
  destructive: '#F87171',
  onDestructive: '#2B0707',
  success: '#4ADE80',
  warning: '#FDE68A',
  error: '#FA8585',

  counterOutline: '#FBBF24',
  counterFill: '#2A2620',
  counterText: '#FBBF24',
  gridLine: '#1E2938',
  staffLine: '#8493A8',
  finalRow: 'rgba(0, 229, 146, 0.07)',

  tints: {
    neutral: '#131922',
    accent: 'rgba(0, 229, 146, 0.12)',
    success: 'rgba(74, 222, 128, 0.13)',
    warning: 'rgba(251, 191, 36, 0.13)',
    error: 'rgba(248, 113, 113, 0.13)',
  },
};

/** The palettes by color scheme. Both have the same keys. */
export const COLOR_SCHEMES = { light: LIGHT_SCHEME, dark: DARK_SCHEME };

/** Opacity of `scrim` behind a sheet or dialog. */
export const SCRIM_OPACITY = 0.5;

/** The palette key of the text and icons that stand on each of `palette.tints`. */
export const TONE_COLORS = {
  neutral: 'secondaryText',
  accent: 'accentText',
  success: 'success',
  warning: 'warning',
  error: 'error',
};
