/** Bundled font files by weight. Each name is both the file name and the PostScript name. */
export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

/** Largest system text scale that the layouts follow. */
export const MAX_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = {
  pageTitle: {
    fontFamily: FONTS.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.8,
  },
  header: {
    fontFamily: FONTS.extraBold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.4,
  },
  subheader: {
    fontFamily: FONTS.bold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tiny: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 14 },
};
