export const colors = {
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
  onBrand: '#ffffff',
  scrim: 'rgba(26, 26, 46, 0.6)',
  // `transparent` is black, and a fade from it to white passes through grey.
  clearCard: 'rgba(255, 255, 255, 0)',
  clear: 'transparent',
};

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

/** The least height and width of anything that can be tapped. */
export const TOUCH = 44;

/** On a tablet or in a wide browser window the app keeps to one column. */
export const COLUMN_WIDTH = 520;

export const pressed = { opacity: 0.7 };

export const dimmed = { opacity: 0.5 };
