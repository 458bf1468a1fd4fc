export const space = { xs: 4, sm: 8, md: 12, card: 14, gutter: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radius = {
  control: 12,
  group: 14,
  row: 16,
  card: 18,
  sheet: 22,
  welcome: 24,
  hero: 28,
  pill: 999,
} as const;

export const size = {
  /** The smallest thing that a thumb is asked to hit. */
  touch: 44,
  control: 48,
  tabBar: 66,
  notice: 420,
  /** The app's width in a wide browser window. */
  column: 480,
} as const;

export const typeScale = {
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800' },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  name: { fontSize: 16, lineHeight: 22, fontWeight: '800' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  reading: { fontSize: 15.5, lineHeight: 24, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '800' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '500' },
  tiny: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} as const;

export type TypeStyle = keyof typeof typeScale;

/** The stack that react-native-web gives the app's text, for what is drawn without it. */
export const webFont = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
