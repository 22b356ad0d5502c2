import { Slot } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { AppProvider } from '@/components/shell/AppProvider';
import { createApp } from '@/runtime/app';

import { startRuntime } from './runtime';

const FRAME_MS = 16;

type Started = Awaited<ReturnType<typeof startRuntime>>;

interface Options {
  url?: string;
  onboarded?: boolean;
  /** Components to show in place of some routes. */
  screens?: Record<string, () => null>;
  /** Stores what the app should find when it starts. */
  prepare?(runtime: Started): Promise<unknown>;
}

/** The real routes on a fake device and real SQLite. `advance` moves the app's clock, and draws a frame. */
export async function renderApp({ url = '/', onboarded = true, screens, prepare }: Options = {}) {
  const earlier = await startRuntime();
  await earlier.onboarded.set(onboarded);
  await prepare?.(earlier);
  await earlier.close();

  const { device, clock, api } = earlier;
  const app = createApp({ device, clock, api });
  const Root = () => (
    <AppProvider app={app}>
      <Slot />
    </AppProvider>
  );
  renderRouter({ appDir: './app', overrides: { ...screens, _layout: Root } }, { initialUrl: url });
  async function advance(ms = 0) {
    await act(() => clock.advance(ms));
    await act(async () => jest.advanceTimersByTime(FRAME_MS));
  }
  await advance();
  await advance();
  return { app, device, clock, advance };
}

/** Nothing is measured under Jest, and grids and sheets wait to know their room. */
export function layOut() {
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 560 } } };
  const waiting = screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
  act(() => waiting.forEach(({ props }) => props.onLayout(event)));
}
