/** Colours that are the same in both themes. */
const fixedColors = {
  onAccent: '#FFFFFF',
  gold: '#FFC24B',
  onHero: '#FFFFFF',
  onHeroMuted: '#DAD8FA',
  heroTrack: 'rgba(255, 255, 255, 0.18)',
  heroInk: '#1E1A66',
  figureBackground: '#FFFFFF',
  paletteAnswered: '#237A3F',
  paletteNotAnswered: '#C93C14',
  paletteMarked: '#7A45B5',
  paletteAnsweredDot: '#2FB457',
  chartGreen: '#3FA45B',
  chartAmber: '#F2B33D',
  chartRed: '#E05A5A',
};

const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  card: '#F6F6FA',
  divider: '#E6E5EE',
  inputBorder: '#8A8996',
  text: '#17171C',
  textSecondary: '#4A4A55',
  textMuted: '#6B6A78',
  accent: '#514BD3',
  accentText: '#514BD3',
  accentTint: '#EEEDFC',
  success: '#237A3F',
  warning: '#8A5A00',
  error: '#B93636',
  scrim: 'rgba(14, 14, 18, 0.5)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...fixedColors,
  background: '#0E0E12',
  surface: '#17171C',
  card: '#1E1E26',
  divider: '#33333F',
  inputBorder: '#8A8996',
  text: '#F4F4F7',
  textSecondary: '#B8B7C2',
  textMuted: '#9A99A6',
  accent: '#655FE0',
  accentText: '#A5A1F5',
  accentTint: '#262445',
  success: '#5FC27E',
  warning: '#F2B33D',
  error: '#F58585',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

const lightTones = {
  neutral: { foreground: lightColors.textSecondary, tint: '#ECEBF3' },
  accent: { foreground: lightColors.accentText, tint: lightColors.accentTint },
  success: { foreground: lightColors.success, tint: '#E4F4E8' },
  warning: { foreground: lightColors.warning, tint: '#FBF1DF' },
  error: { foreground: lightColors.error, tint: '#FBE9E8' },
  info: { foreground: '#2F5BC7', tint: '#EAF1FD' },
  physics: { foreground: '#2F5BC7', tint: '#EAF1FD' },
  chemistry: { foreground: '#AD3372', tint: '#F9E7F1' },
  mathematics: { foreground: '#B4500C', tint: '#FDF0E5' },
  biology: { foreground: lightColors.success, tint: '#E4F4E8' },
};

/** A foreground colour and the tinted background on which it keeps a contrast of 4.5. */
export type Tone = keyof typeof lightTones;

const darkTones: typeof lightTones = {
  neutral: { foreground: darkColors.textSecondary, tint: '#2A2A34' },
  accent: { foreground: darkColors.accentText, tint: darkColors.accentTint },
  success: { foreground: darkColors.success, tint: '#1B2E23' },
  warning: { foreground: darkColors.warning, tint: '#332A19' },
  error: { foreground: darkColors.error, tint: '#371F23' },
  info: { foreground: '#7FA4F2', tint: '#1C2540' },
  physics: { foreground: '#7FA4F2', tint: '#1C2540' },
  chemistry: { foreground: '#E88AB9', tint: '#35202D' },
  mathematics: { foreground: '#F5A25D', tint: '#382618' },
  biology: { foreground: darkColors.success, tint: '#1B2E23' },
};

export type Theme = {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: typeof lightTones;
};

export const lightTheme: Theme = { isDark: false, colors: lightColors, tones: lightTones };
export const darkTheme: Theme = { isDark: true, colors: darkColors, tones: darkTones };

export type Gradient = readonly [start: string, end: string];

/** The same in both themes. White text keeps a contrast of 4.5 on each. */
export const gradients = {
  hero: ['#4741C4', '#1E1A66'],
  physics: ['#2F5BC7', '#1A3283'],
  chemistry: ['#BF3F7F', '#7C1F50'],
  mathematics: ['#BF570F', '#803505'],
  biology: ['#268446', '#14522B'],
  teal: ['#0E7F8A', '#08474F'],
  violet: ['#8446C9', '#4A2080'],
  crimson: ['#C23B45', '#771C29'],
  slate: ['#52627F', '#262F45'],
} as const;
