import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { darkColors, inkColors, lightColors } from './colors';
import { radii, sizes, spacing } from './metrics';
import { createTypography } from './typography';

const LARGE_TEXT_SCALE = 1.3;
const NARROW_WIDTH = 360;

/**
 * @typedef {object} Theme
 * @property {typeof lightColors} colors
 * @property {ReturnType<typeof createTypography>} typography
 * @property {typeof spacing} spacing
 * @property {typeof radii} radii
 * @property {typeof sizes} sizes
 * @property {boolean} isDark
 * @property {boolean} isLargeText Rows should stack their parts vertically.
 * @property {boolean} isNarrow The window is under 360 points wide.
 */

const SystemThemesContext = createContext(null);
const ThemeContext = createContext(null);

/** Provides the theme that follows the system's colour scheme and text size. */
export function ThemeProvider({ children }) {
  const isDark = useColorScheme() === 'dark';
  const { fontScale, width } = useWindowDimensions();
  const isNarrow = width < NARROW_WIDTH;

  const themes = useMemo(() => {
    const typography = createTypography(fontScale);
    const isLargeText = fontScale >= LARGE_TEXT_SCALE;
    const base = { typography, spacing, radii, sizes, isLargeText, isNarrow };
    return {
      system: { ...base, colors: isDark ? darkColors : lightColors, isDark },
      ink: { ...base, colors: inkColors, isDark: true },
    };
  }, [fontScale, isDark, isNarrow]);

  return (
    <SystemThemesContext value={themes}>
      <ThemeContext value={themes.system}>{children}</ThemeContext>
    </SystemThemesContext>
  );
}

/** Switches its children to the ink colours in both schemes. */
export function InkTheme({ children }) {
  return <ThemeContext value={useContext(SystemThemesContext).ink}>{children}</ThemeContext>;
}

/** Switches its children back to the system scheme inside an InkTheme. */
export function SystemTheme({ children }) {
  return <ThemeContext value={useContext(SystemThemesContext).system}>{children}</ThemeContext>;
}

/** @returns {Theme} */
export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Returns a hook that gives the style sheet for the current theme, built once per theme.
 * @template {object} Styles
 * @param {(theme: Theme) => Styles} buildStyles
 * @returns {() => Styles}
 */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
