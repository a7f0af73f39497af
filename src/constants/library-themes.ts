import { DarkTheme, type Theme } from '@react-navigation/native';
import { colors } from './theme';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
};

/**
 * For a Paper component's `theme` prop. It does not extend MD3DarkTheme, which Paper's Babel plugin
 * cannot import alone: that would bundle all of Paper and a 1.3 MB icon font.
 */
export const paperTheme = {
  dark: true,
  colors: {
    primary: colors.accent,
    onPrimary: colors.page,
    onSurface: colors.text,
    outlineVariant: colors.border,
  },
};
