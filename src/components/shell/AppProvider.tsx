import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { App } from '@/runtime/app';
import { AppContext } from '@/runtime/context';
import { FONT_FILES } from '@/theme/fonts';

export function AppProvider({ app, children }: { app: App; children: ReactNode }) {
  const { shell } = app;
  // A phone does not redraw text when its font arrives, so it waits. A browser does.
  const [fontsSettled, setFontsSettled] = useState(shell.device.platform === 'browser');

  useEffect(() => {
    const settle = () => setFontsSettled(true);
    shell.device.loadFonts(FONT_FILES).then(settle, settle);
  }, [shell]);

  return (
    <AppContext value={app}>
      <I18nextProvider i18n={shell.i18n}>{fontsSettled && children}</I18nextProvider>
    </AppContext>
  );
}
