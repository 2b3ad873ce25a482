import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

const light = {
  brand: '#6c5ce7',
  // The brand violet is too light for text on the tint.
  brandDark: '#5849c2',
  tint: '#ebe7fb',
  // Decoration only: it fails contrast as text.
  pink: '#e84393',
  text: '#1a1a2e',
  soft: '#4a4a68',
  muted: '#6b7280',
  page: '#fafafa',
  card: '#ffffff',
  hairline: '#e0e0e0',
  border: '#8a8aa0',
  danger: '#dc2626',
  dangerDark: '#b91c1c',
  dangerTint: '#fef2f2',
  success: '#15803d',
  successTint: '#f0fdf4',
  // On any strong fill: brand, danger, text or soft.
  onBrand: '#ffffff',
  // On a photo's shade or the scrim, which are dark in both themes.
  onPhoto: '#ffffff',
  scrim: 'rgba(26, 26, 46, 0.6)',
  // `transparent` is black, and a fade from it to white passes through grey.
  clearCard: 'rgba(255, 255, 255, 0)',
  clear: 'transparent',
};

// The strong fills turn light and their words dark, so that each also reads as text on the page.
const dark = {
  ...light,
  brand: '#a79bff',
  brandDark: '#c0b8ff',
  tint: '#2c2750',
  pink: '#f06ba8',
  text: '#f1f0f8',
  soft: '#c7c5da',
  muted: '#a3a1b8',
  page: '#12111c',
  card: '#1e1c2d',
  hairline: '#37344b',
  border: '#807d9a',
  danger: '#ff8a8a',
  dangerDark: '#ffa8a8',
  dangerTint: '#3a1d26',
  success: '#6fdc98',
  successTint: '#15301f',
  onBrand: '#17132e',
  scrim: 'rgba(4, 3, 10, 0.7)',
  clearCard: 'rgba(30, 28, 45, 0)',
};

export const THEMES = { light: { dark: false, colors: light }, dark: { dark: true, colors: dark } };

export const ThemeContext = createContext(THEMES.light);

/** `{colors, dark}` of the theme in force. */
export const useTheme = () => useContext(ThemeContext);

/** Gives a hook for the styles that `describe(colors)` lists, made once for each theme. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const { colors } = useTheme();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(describe(colors)));
    return sheets.get(colors);
  };
}

/** The dark under white words on a photo. */
export const shade = (opacity) => `rgba(16, 14, 34, ${opacity})`;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32, gutter: 20 };

export const radius = { control: 10, panel: 12, card: 16, pill: 20, dialog: 24, round: 999 };

const cast = (y, blur, opacity) => ({ boxShadow: `0 ${y}px ${blur}px rgba(0, 0, 0, ${opacity})` });

export const shadow = {
  card: cast(2, 8, 0.1),
  floating: cast(3, 6, 0.15),
  dialog: cast(4, 12, 0.2),
};

export const DISPLAY_FONT = 'Poppins_600SemiBold';

export const type = {
  title: { fontFamily: DISPLAY_FONT, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 20, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};

/** How far a name in display type grows with large text, so that a long one stays whole. */
export const NAME_SCALE = 1.5;

/** How far the words of a bar grow. It never scrolls away, and leaves the room to the content. */
export const BAR_SCALE = 1.3;

/** The least height and width of anything that can be tapped. */
export const TOUCH = 44;

/** On a tablet or in a wide browser window the app keeps to one column. */
export const COLUMN_WIDTH = 520;

export const pressed = { opacity: 0.7 };

export const dimmed = { opacity: 0.5 };
