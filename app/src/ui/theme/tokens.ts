import { Platform, StyleSheet, type TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 6, md: 10, lg: 16, full: 999 } as const;

export const hairline = StyleSheet.hairlineWidth;

/** The smallest side of anything that a thumb has to hit. */
export const touchTarget = 44;

/** Forms and prose stop growing here, so that lines stay easy to follow on a tablet. */
export const readableWidth = 720;

const system: TextStyle = {
  fontFamily: Platform.select({
    web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, sans-serif',
  }),
};

const monospace: TextStyle = {
  fontFamily: Platform.select({
    ios: 'Menlo',
    android: 'monospace',
    default: 'ui-monospace, Menlo, Consolas, "JetBrains Mono", monospace',
  }),
  // A ligature would draw two stored characters as one. The phones' renderer does not know these
  // two values, and logs an error for every text that has them.
  fontVariant: Platform.select({ web: ['no-common-ligatures', 'no-contextual'] }),
};

export const typography = StyleSheet.create({
  display: { ...system, fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  title: { ...system, fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  heading: { ...system, fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: -0.1 },
  body: { ...system, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { ...system, fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { ...system, fontSize: 13, lineHeight: 18 },
  mono: { ...monospace, fontSize: 14, lineHeight: 20 },
  monoSmall: { ...monospace, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>);

export type TextVariant = keyof typeof typography;
