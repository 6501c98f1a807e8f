export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FBF7F0',
  surface: '#FFFFFF',
  fill: '#F1EADF',
  /** The selected part of a control on `fill`. */
  raised: '#FFFFFF',
  border: '#E8E0D3',
  /** Outline of an unselected control; 3:1 against `background` and `surface`. */
  borderStrong: '#94887A',
  textPrimary: '#221C16',
  textSecondary: '#6F655A',
  accent: '#BC3812',
  accentSubtle: '#FBE6DC',
  onAccent: '#FFFFFF',
  success: '#2F6B45',
  successSubtle: '#E1EEE2',
  highlight: '#855808',
  highlightSubtle: '#FAEBC8',
  danger: '#B0222E',
  dangerSubtle: '#FBE3E1',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#16120F',
  surface: '#241E19',
  fill: '#322A23',
  raised: '#5E5145',
  border: '#3A312A',
  borderStrong: '#80746A',
  textPrimary: '#F7F0E6',
  textSecondary: '#B0A496',
  accent: '#FF8A5C',
  accentSubtle: '#43251A',
  onAccent: '#22110A',
  success: '#8FD1A0',
  successSubtle: '#1F3526',
  highlight: '#F0C064',
  highlightSubtle: '#3B2E12',
  danger: '#FF9A9A',
  dangerSubtle: '#451F20',
};

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: LIGHT_COLORS,
    shadows: {
      card: '0 1px 2px rgba(70, 45, 20, 0.06), 0 6px 18px rgba(70, 45, 20, 0.05)',
      floating: '0 12px 28px rgba(70, 45, 20, 0.22)',
    },
  },
  dark: {
    colorScheme: 'dark',
    colors: DARK_COLORS,
    shadows: { card: '0 1px 2px rgba(0, 0, 0, 0.3)', floating: '0 12px 28px rgba(0, 0, 0, 0.55)' },
  },
};

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { foreground: 'textPrimary', background: 'fill' },
  surface: { foreground: 'textPrimary', background: 'surface' },
  inverse: { foreground: 'background', background: 'textPrimary' },
  primary: { foreground: 'onAccent', background: 'accent' },
  accent: { foreground: 'accent', background: 'accentSubtle' },
  success: { foreground: 'success', background: 'successSubtle' },
  highlight: { foreground: 'highlight', background: 'highlightSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const RADII = { small: 8, control: 14, field: 18, card: 22, sheet: 28, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** Backgrounds for white initials, one per household member, in both color schemes. */
export const AVATAR_COLORS = [
  '#2F6B45',
  '#28485E',
  '#A8431F',
  '#6E3F6B',
  '#855808',
  '#1F6A6B',
  '#93344A',
  '#6F655A',
];
