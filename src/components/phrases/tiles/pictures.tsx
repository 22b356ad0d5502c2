import { Image } from 'expo-image';
import { memo, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { flex } from '@/components/ui';
import { useShell, useWorkspace } from '@/runtime/context';
import { corner, space, SURFACE_COLORS } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { Drawing } from './Drawing';

/** Undefined while it is being looked up, and null until the file arrives. */
export function useMediaUri(key: string | null): string | null | undefined {
  const { media } = useWorkspace();
  const [found, setFound] = useState<{ key: string; uri: string | null }>();
  useEffect(() => {
    if (key === null) return;
    let wanted = true;
    async function lookUp(key: string) {
      const uri = await media.uri(key).catch(() => null);
      if (wanted) setFound({ key, uri });
    }
    void lookUp(key);
    const unsubscribe = media.onAdded((added) => added === key && void lookUp(key));
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [key, media]);
  return found?.key === key ? found.uri : undefined;
}

/** A failure is let pass, since whatever shows a symbol works without it. */
function whenLoaded(loading: Promise<unknown>, onLoaded: () => void) {
  loading.then(onLoaded, () => undefined);
  return () => undefined;
}

/** Finds the symbols for a language's words. Undefined until they have been read, and if they cannot be. */
export function useSymbolLookup(lang: LanguageTag) {
  const { symbols } = useShell();
  const load = useCallback(
    (onLoaded: () => void) => whenLoaded(symbols.loadLookup(lang), onLoaded),
    [lang, symbols],
  );
  return useSyncExternalStore(load, () => symbols.lookup(lang));
}

const SymbolDrawing = memo(function SymbolDrawing({ id }: { id: string }) {
  const { symbols } = useShell();
  const load = useCallback((onLoaded: () => void) => whenLoaded(symbols.draw(id), onLoaded), [id, symbols]);
  const svg = useSyncExternalStore(load, () => symbols.drawn(id));
  return <View style={[flex.fill, styles.margin]}>{svg && <Drawing svg={svg} />}</View>;
});

function Photo({ imageKey }: { imageKey: string }) {
  const uri = useMediaUri(imageKey);
  return uri ? (
    <Image
      alt=""
      accessibilityLabel=""
      source={{ uri }}
      contentFit="contain"
      cachePolicy="memory"
      style={flex.fill}
    />
  ) : null;
}

interface Props {
  symbol: string | null;
  imageKey?: string | null;
  /** Symbols are outlined in black, so they need a light ground in every theme. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/** A photo, or else a symbol, on a coloured ground. By default it is the size of a row's icon. */
export function Picture({ symbol, imageKey, color = SURFACE_COLORS.white, style = styles.thumbnail }: Props) {
  return (
    <View aria-hidden style={[styles.ground, { backgroundColor: color }, style]}>
      {imageKey ? <Photo imageKey={imageKey} /> : symbol && <SymbolDrawing id={symbol} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { borderRadius: corner.paper, overflow: 'hidden', pointerEvents: 'none' },
  thumbnail: { width: space.xxl, height: space.xxl },
  margin: { margin: space.xs / 2 },
});
