export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** SVG text needs the weight too: on iOS its default weight replaces any Inter face with the regular. */
export const fontWeights = {
  [fonts.regular]: '400',
  [fonts.medium]: '500',
  [fonts.semiBold]: '600',
  [fonts.bold]: '700',
};

const tabularFigures = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  figure: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, ...tabularFigures },
  figureSmall: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 22, ...tabularFigures },
};

/** Font scale limit for text in controls that must keep their size, such as tabs and score buttons. */
export const FIXED_LAYOUT_FONT_SCALE = 1.2;
