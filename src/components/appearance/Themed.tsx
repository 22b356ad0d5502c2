import { useMemo, type ReactNode } from 'react';

import { useSettings } from '@/runtime/context';
import { buildTheme, ThemeContext } from '@/theme';

/** Draws its children as the workspace's Appearance says. */
export function Themed({ children }: { children: ReactNode }) {
  const { theme: name, fontScale, keyColor, bgColor } = useSettings('appearance');
  const theme = useMemo(
    () => buildTheme({ theme: name, fontScale, keyColor, bgColor }),
    [name, fontScale, keyColor, bgColor],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
