export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SIZES = {
  minTarget: 44,
  control: 48,
  largeControl: 56,
  maxContentWidth: 720,
  minTwoColumnWidth: 700,
  maxTwoColumnWidth: 1040,
} as const;

/** The largest multiple of their size that text takes in the header, its banner, the dock and the tab bar. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.5;

/** One family per weight, because Android does not apply `fontWeight` to a font loaded at run time. */
export const FONT_FAMILIES = {
  regular: "AtkinsonHyperlegibleNext-Regular",
  semiBold: "AtkinsonHyperlegibleNext-SemiBold",
  bold: "AtkinsonHyperlegibleNext-Bold",
} as const;

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  smallLabel: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 19 },
} as const;
