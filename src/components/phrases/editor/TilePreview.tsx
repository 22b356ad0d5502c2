import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inert, useWindowShape } from '@/components/ui';
import { space } from '@/theme';

import type { TileControl } from '../tiles/Tile';
import type { EditorHost } from './EditorFrame';

const BOX = { width: 260, height: 240 };

/** An editor with a screen of its own shows the tile, and the fields for its look, in a second pane. */
export const useLookBeside = ({ title }: EditorHost) => useWindowShape().twoPanes && title !== undefined;

/** The tile as it will be once it is saved. */
export function TilePreview({ children }: { children(control: TileControl): ReactNode }) {
  return (
    <View style={styles.place}>
      <Inert>{children({ box: BOX, onSelect() {} })}</Inert>
    </View>
  );
}

const styles = StyleSheet.create({ place: { ...BOX, alignSelf: 'center', marginVertical: space.lg } });
