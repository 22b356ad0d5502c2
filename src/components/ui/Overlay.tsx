import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { RuntimeContext, WorkspaceContext } from '@/runtime/context';

import { flex } from './layout';

const createLayers = () => createStore<ReadonlyMap<string, ReactNode>>(() => new Map());
const LayersContext = createContext<ReturnType<typeof createLayers> | null>(null);

/** Takes a covered layer away from screen readers and from the Tab key. */
const coveredIf = (covered: boolean) => ({ 'aria-hidden': covered, inert: covered });

/** Draws every open Overlay above its children, the latest on top. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [store] = useState(createLayers);
  const layers = [...useStore(store)];
  return (
    <LayersContext value={store}>
      <View role="main" collapsable={false} style={flex.fill} {...coveredIf(layers.length > 0)}>
        {children}
      </View>
      {layers.map(([id, layer], index) => (
        <View key={id} collapsable={false} style={StyleSheet.absoluteFill} {...coveredIf(index < layers.length - 1)}>
          {layer}
        </View>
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
