import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PaperTheme } from 'react-native-paper';

export const SPACING = { xs: 4, s: 8, m: 16, l: 24, xl: 32, xxl: 40 };
export const GUTTER = { list: 16, form: 32 };
export const RADIUS = { tile: 12, control: 16, card: 20, pill: 24, sheet: 32 };
export const TOUCH_TARGET = 44;
export const NARROW_PHONE = 360;

// Each weight is its own family, so no style sets fontWeight.
export const FONTS = {
  regular: 'ZenMaruGothic-Medium',
  bold: 'ZenMaruGothic-Bold',
};

const type = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const TYPE = {
  display: type(FONTS.bold, 34, 44),
  title: type(FONTS.bold, 28, 38),
  headline: type(FONTS.bold, 22, 30),
  heading: type(FONTS.bold, 18, 26),
  bodyBold: type(FONTS.bold, 16, 24),
  body: type(FONTS.regular, 16, 24),
  smallBold: type(FONTS.bold, 14, 21),
  small: type(FONTS.regular, 14, 21),
  captionBold: type(FONTS.bold, 12, 18),
  caption: type(FONTS.regular, 12, 18),
};

const LIGHT = {
  page: '#FFFFFF',
  groupedPage: '#F5F5F5',
  surface: '#FFFFFF',
  fill: '#F5F5F5',
  bubble: '#F3F4F6',
  hairline: '#F0F0F0',
  border: '#E2E2E2',
  inputBorder: '#949494',
  text: '#111111',
  secondary: '#666666',
  decoration: '#E94057',
  accent: '#CC2B44',
  accentFill: '#CC2B44',
  onAccent: '#FFFFFF',
  gradientEnd: '#8A2387',
  blush: '#FFF0F3',
  blushBorder: '#FFD6DE',
  lilac: '#F3F0FF',
  violet: '#6B2FA0',
  error: '#DC2626',
  errorFill: '#DC2626',
  warning: '#B45309',
  warningTint: '#FEF3C7',
  success: '#166534',
  successTint: '#DCFCE7',
  scrim: 'rgba(0, 0, 0, 0.4)',
  shadow: 'rgba(17, 17, 17, 0.07)',
  clear: 'transparent',
};

const DARK = {
  ...LIGHT,
  page: '#1A1A1A',
  groupedPage: '#1A1A1A',
  surface: '#2C2C2C',
  fill: '#343434',
  bubble: '#2C2C2C',
  hairline: '#363636',
  border: '#454545',
  inputBorder: '#808080',
  text: '#F5F5F5',
  secondary: '#A0A0A0',
  accent: '#FF8A9B',
  blush: '#3A2328',
  blushBorder: '#5E323B',
  lilac: '#272338',
  violet: '#CDB0F5',
  error: '#FF8F8F',
  warning: '#FCD34D',
  warningTint: '#3B2F12',
  success: '#86EFAC',
  successTint: '#173523',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

// Importing Paper's own dark theme would put all of Paper in a release bundle.
const paperTheme = (dark, colors) => ({
  ...PaperTheme,
  dark,
  fonts: configureFonts({
    config: {
      fontFamily: FONTS.regular,
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  }),
  colors: {
    ...PaperTheme.colors,
    primary: colors.accent,
    onPrimary: colors.page,
    surfaceDisabled: colors.fill,
    onSurfaceDisabled: colors.inputBorder,
    background: colors.page,
    surface: colors.surface,
    surfaceVariant: colors.blushBorder,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondary,
    outline: colors.inputBorder,
    error: colors.error,
    backdrop: colors.scrim,
  },
});

const navigationTheme = (base, colors) => {
  const regular = { fontFamily: FONTS.regular, fontWeight: 'normal' };
  const bold = { fontFamily: FONTS.bold, fontWeight: 'normal' };
  return {
    ...base,
    fonts: { regular, medium: bold, bold, heavy: bold },
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.hairline,
      notification: colors.accentFill,
    },
  };
};

const buildTheme = (colors, navigationBase) => ({
  dark: navigationBase.dark,
  colors,
  gradients: {
    brand: [colors.decoration, colors.gradientEnd],
    pay: [colors.accentFill, colors.gradientEnd],
    wash: [colors.blush, colors.page, colors.lilac],
  },
  shadows: {
    card: { boxShadow: `0 2px 12px ${colors.shadow}` },
    upward: { boxShadow: `0 -2px 12px ${colors.shadow}` },
  },
  paper: paperTheme(navigationBase.dark, colors),
  navigation: navigationTheme(navigationBase, colors),
});

export const THEMES = {
  light: buildTheme(LIGHT, DefaultTheme),
  dark: buildTheme(DARK, DarkTheme),
};
