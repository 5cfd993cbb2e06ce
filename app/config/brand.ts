/** The colours that the system shows before the app's theme is there: icon and splash screen. */
export const BRAND = {
  light: { page: '#FFFFFF', accent: '#0B5FD0' },
  dark: { page: '#0E1319', accent: '#6CAEFF' },
};
