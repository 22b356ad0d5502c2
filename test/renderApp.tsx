import { Slot } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';

import { ShellProvider } from '@/components/shell/ShellProvider';

import { startRuntime } from './runtime';

type Started = Awaited<ReturnType<typeof startRuntime>>;

interface Options {
  url?: string;
  onboarded?: boolean;
  /** Components to show in place of some routes. */
  screens?: Record<string, () => null>;
  /** Stores what the app should find when it starts. */
  prepare?(runtime: Started): Promise<unknown>;
}

/** The real routes on a fake device and real SQLite. `advance` moves the app's clock. */
export async function renderApp({ url = '/', onboarded = true, screens, prepare }: Options = {}) {
  const earlier = await startRuntime();
  await earlier.onboarded.set(onboarded);
  await prepare?.(earlier);
  await earlier.close();

  const { device, clock, api } = earlier;
  const Root = () => (
    <ShellProvider surroundings={() => ({ device, clock, api })}>
      <Slot />
    </ShellProvider>
  );
  renderRouter({ appDir: './app', overrides: { ...screens, _layout: Root } }, { initialUrl: url });
  const advance = (ms = 0) => act(() => clock.advance(ms));
  await advance();
  await advance();
  return { device, clock, advance };
}
