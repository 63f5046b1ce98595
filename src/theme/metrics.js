export const fonts = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
  extrabold: 'Onest_800ExtraBold',
};

export const typography = {
  title: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.extrabold, fontSize: 22, lineHeight: 28 },
  headline: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  callout: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 1.5;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 12, card: 16, sheet: 20, pill: 999 };

export const sizes = { control: 56, touchTarget: 44 };
