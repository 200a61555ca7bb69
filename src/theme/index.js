export { withOpacity } from './colors';
export {
  createThemedStyles,
  InkTheme,
  SystemTheme,
  ThemeProvider,
  useTheme,
} from './ThemeProvider';
export { fonts } from './typography';
