import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ShellContext } from '@/runtime/context';
import { createShell, type Surroundings } from '@/runtime/shell';
import { FONT_FILES } from '@/theme/fonts';

interface Props {
  surroundings(): Surroundings;
  children: ReactNode;
}

/** Builds the shell from the device, clock and server that it is handed. */
export function ShellProvider({ surroundings, children }: Props) {
  const [shell] = useState(() => createShell(surroundings()));
  // A phone does not redraw text when its font arrives, so it waits. A browser does.
  const [fontsSettled, setFontsSettled] = useState(shell.device.platform === 'browser');

  useEffect(() => {
    const settle = () => setFontsSettled(true);
    shell.device.loadFonts(FONT_FILES).then(settle, settle);
  }, [shell]);

  return (
    <ShellContext value={shell}>
      <I18nextProvider i18n={shell.i18n}>{fontsSettled && children}</I18nextProvider>
    </ShellContext>
  );
}
