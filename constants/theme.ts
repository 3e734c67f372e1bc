export const colors = {
  background: '#1A110A',
  footerBackground: '#281A0E',
  controlBackground: '#33220F',
  divider: '#5C4020',
  scrim: 'rgba(10, 6, 3, 0.72)',
  headerControlBackground: 'rgba(26, 17, 10, 0.82)',

  surface: '#F7EBC8',
  surfaceRaised: '#FFF8E3',
  surfaceSunken: '#EFDDAE',
  surfaceDisabled: '#C9BFA8',
  surfaceError: '#FBE0D2',
  surfaceBorder: '#B98A35',
  surfaceDivider: '#DFC88F',
  surfaceShadow: '#5C3A14',
  outline: '#4A2C12',
  outlineDisabled: '#5F5848',

  textOnBackground: '#FFF4D6',
  textMutedOnBackground: '#D9C394',
  textErrorOnBackground: '#FF9E8F',
  textOnSurface: '#2E1C0C',
  textMutedOnSurface: '#6B4A26',
  textOnDisabledSurface: '#463F31',
  textShadow: 'rgba(26, 12, 4, 0.65)',
  link: '#17588A',

  accent: '#F2C14E',
  accentHighlight: '#FFE28A',
  selection: '#2D8FD0',
  selectionHighlight: '#A8E0FF',
  statusValid: '#2F6B2A',
  statusWarning: '#F2C14E',
  statusError: '#A3261B',
  statusErrorHighlight: '#E0604F',
  statusErrorShadow: '#64140D',

  primary: '#B8480F',
  primaryHighlight: '#F5A462',
  buttonGloss: 'rgba(255, 200, 130, 0.2)',
  primaryShadow: '#7A2C0A',
  secondary: '#E3D3A8',
  secondaryShadow: '#9C8250',

  sun: '#FFF1C2',
} as const;

/** The look of a warband whose data names no colours. */
export const defaultWarbandColors = {
  color: '#9E2B25',
  skyColors: ['#2B1622', '#A8402A', '#F4B04A'],
} as const;

/** One family per weight: Android ignores `fontWeight` on fonts that load at run time. */
export const fonts = {
  display: 'LilitaOne',
  body: 'NunitoSemiBold',
  bodyBold: 'NunitoExtraBold',
} as const;

export const typography = {
  wordmark: { fontFamily: fonts.display, fontSize: 39, lineHeight: 46 },
  figure: { fontFamily: fonts.display, fontSize: 32, lineHeight: 36 },
  screenTitle: { fontFamily: fonts.display, fontSize: 26, lineHeight: 30 },
  cardTitle: { fontFamily: fonts.display, fontSize: 21, lineHeight: 25 },
  rowTitle: { fontFamily: fonts.display, fontSize: 18, lineHeight: 22 },
  smallTitle: { fontFamily: fonts.display, fontSize: 14, lineHeight: 17 },
  sectionHeader: {
    fontFamily: fonts.display,
    fontSize: 16,
    lineHeight: 20,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: fonts.bodyBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.body, fontSize: 14, lineHeight: 19 },
  secondaryBold: { fontFamily: fonts.bodyBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.bodyBold, fontSize: 12, lineHeight: 16 },
} as const;

export const spacing = { xs: 4, sm: 6, md: 10, lg: 16, xl: 24 } as const;

export const radii = { sm: 10, md: 16, lg: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  maxContentWidth: 600,
  /** Padding that lets the end of a list scroll clear of a snackbar. */
  snackbarClearance: 64,
  /** Below this window width, rows use their compact layout. */
  compactWidth: 360,
} as const;

export const motion = {
  durationMs: 200,
  spring: { mass: 0.6, damping: 16, stiffness: 220 },
} as const;
