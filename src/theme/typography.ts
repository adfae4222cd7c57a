export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  sheet: 'Inconsolata_400Regular',
  sheetBold: 'Inconsolata_700Bold',
} as const;

/** The advance width of every Inconsolata character. */
export const SHEET_CHARACTER_WIDTH_EM = 0.5;

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subheading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
};

export type TextVariant = keyof typeof TEXT_STYLES;
