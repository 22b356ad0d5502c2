export { ThemeContext, useTheme } from './context';
export { fittedSize, lastLineInEms, longestWordInEms, widthInEms } from './fitting';
export { buildTheme, type Theme } from './theme';
export * from './tokens';
export * from './typography';
export { MARK } from './mark';
