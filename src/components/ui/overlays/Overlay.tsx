import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { RuntimeContext, WorkspaceContext } from '@/runtime/context';

import { flex } from '../layout/flex';

const createLayers = () => createStore<ReadonlyMap<string, ReactNode>>(() => new Map());
const LayersContext = createContext<ReturnType<typeof createLayers> | null>(null);

const CoveredContext = createContext(false);

/** Whether a dialog or another overlay lies over the caller. */
export const useCovered = () => use(CoveredContext);

/** A covered layer is taken away from screen readers and from the Tab key. */
export function Layer({ covered, ...view }: ViewProps & { covered: boolean }) {
  return (
    <CoveredContext value={useCovered() || covered}>
      <View collapsable={false} aria-hidden={covered} {...{ inert: covered }} {...view} />
    </CoveredContext>
  );
}

/** Draws every open Overlay above its children, the latest on top. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [store] = useState(createLayers);
  const layers = [...useStore(store)];
  return (
    <LayersContext value={store}>
      <Layer role="main" covered={layers.length > 0} style={flex.fill}>
        {children}
      </Layer>
      {layers.map(([id, layer], index) => (
        <Layer key={id} covered={index < layers.length - 1} style={StyleSheet.absoluteFill}>
          {layer}
        </Layer>
      ))}
    </LayersContext>
  );
}

/** Lifts its children over the whole window. They stay in the view tree, where switches still work. */
export function Overlay({ children }: { children: ReactNode }) {
  const id = useId();
  const store = use(LayersContext);
  const runtime = use(RuntimeContext);
  const workspace = use(WorkspaceContext);

  useLayoutEffect(() => {
    const layer = (
      <RuntimeContext value={runtime}>
        <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
      </RuntimeContext>
    );
    store?.setState((layers) => new Map(layers).set(id, layer), true);
  }, [children, id, runtime, store, workspace]);

  useLayoutEffect(
    () => () => store?.setState((layers) => new Map([...layers].filter(([other]) => other !== id)), true),
    [id, store],
  );
  return null;
}
