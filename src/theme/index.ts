export { ThemeContext, useTheme } from './context';
export { fittedSize, lastLineInEms, longestWordInEms, widthInEms } from './fitting';
export { buildTheme, type Surface, type Theme, type ThemeChoices } from './theme';
export * from './tokens';
export * from './typography';
export { MARK } from './mark';
