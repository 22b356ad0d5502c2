import { useWindowShape } from '@/components/ui';

export const WIDTHS = { navigation: 230, categories: 224, tiles: 440, panel: 384 };

/** Which columns the window has room for beside the tiles. The others open over them. */
export function useRoom() {
  const { width, short } = useWindowShape();
  const { navigation, categories, tiles, panel } = WIDTHS;
  return {
    categories: width >= tiles + categories && !short,
    // A phone on its side has no height to spare for a bar across the top.
    navigation: width >= tiles + navigation + (short ? 0 : categories),
    panel: width >= tiles + categories + navigation + panel,
  };
}
