import { createContext, use } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import type { Direction, LanguageTag } from '@/types/enums';

const DirectionContext = createContext<Direction>('ltr');
export const InterfaceLangContext = createContext<LanguageTag>('en');

export const useDirection = () => use(DirectionContext);
export const useInterfaceLang = () => use(InterfaceLangContext);

/** A View that lays its content out in a direction, at once and whatever surrounds it. */
export function Directional({ direction, style, ...view }: ViewProps & { direction: Direction }) {
  const mirroring = Platform.OS === 'web' ? { dir: direction, style } : { style: [style, { direction }] };
  return (
    <DirectionContext value={direction}>
      <View {...view} {...mirroring} />
    </DirectionContext>
  );
}
