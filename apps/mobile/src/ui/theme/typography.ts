import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = {
  Figtree_400Regular,
  Figtree_500Medium,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Fraunces_500Medium,
  Fraunces_600SemiBold,
};

/** Each weight is its own family: Android ignores `fontWeight` for fonts loaded at run time. */
export const FONTS = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  serifMedium: 'Fraunces_500Medium',
  serifSemiBold: 'Fraunces_600SemiBold',
} as const satisfies Record<string, keyof typeof FONT_SOURCES>;

export const TEXT_VARIANTS = {
  largeTitle: {
    fontFamily: FONTS.serifSemiBold,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.5,
  },
  title: { fontFamily: FONTS.serifSemiBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.serifSemiBold, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: FONTS.serifSemiBold, fontSize: 17, lineHeight: 22 },
  cardTitle: { fontFamily: FONTS.serifSemiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  cookStep: { fontFamily: FONTS.serifMedium, fontSize: 30, lineHeight: 38, letterSpacing: -0.3 },
  listItem: { fontFamily: FONTS.medium, fontSize: 18, lineHeight: 24 },
  listItemStrong: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;

/** Limits text in pinned controls, so that large text leaves room for the content between them. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

/** Titles scale less than body text, as the system's do, so that a word still fits on a line. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= TEXT_VARIANTS.title.fontSize) return 1.4;
  return fontSize >= TEXT_VARIANTS.heading.fontSize ? 1.6 : MAX_FONT_SCALE;
}
