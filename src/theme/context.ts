import { createContext, use } from 'react';

import { buildTheme } from './theme';

export const ThemeContext = createContext(
  buildTheme({ theme: 'light', fontScale: 1, keyColor: null, bgColor: null }),
);

export const useTheme = () => use(ThemeContext);
