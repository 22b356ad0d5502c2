import { Redirect, router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { flex, Screen, useWindowShape } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { cellsOf, type Section } from '@/services/phrases';
import { space } from '@/theme';

import { BoardActions } from './BoardActions';
import { NoPhrases } from './emptyStates';
import { MessageBar } from './MessageBar';
import { TileGrid } from './tiles/TileGrid';
import { hrefOfCategory, lookOf, useBoard } from './useBoard';
import { useSpeakingTiles } from './useSpeakingTiles';

function Tiles({ section, building }: { section: Section; building: boolean }) {
  const { firstShown } = useRuntime().phrases.trail;
  const speaking = useSpeakingTiles(section.id);
  const cells = useMemo(() => cellsOf(section), [section]);
  const leftAt = firstShown.get(section.id);
  return (
    <TileGrid
      grows
      items={cells}
      columns={section.category?.columns}
      start={leftAt ? cells.findIndex(({ id }) => id === leftAt) : 0}
      onFirstShown={({ id }) => firstShown.set(section.id, id)}
      toggle={building ? undefined : speaking.toggle}
      renderTile={(cell, box) =>
        cell.kind === 'gap' ? <View key={cell.id} style={box} /> : speaking.renderTile(cell, box)
      }
    />
  );
}

function AndroidBack({ onBack }: { onBack(): void }) {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
  return null;
}

export function CategoryScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const { trail } = useRuntime().phrases;
  const { short } = useWindowShape();
  const section = useBoard().find((other) => other.id === id);
  useEffect(() => trail.showing(id), [id, trail]);

  const back = useCallback(() => router.navigate(hrefOfCategory(trail.before(id))), [id, trail]);

  if (!section) return <Redirect href={hrefOfCategory(trail.before(id))} />;
  const empty = section.phrases.length === 0;
  const building = trail.buildsSentence(id);
  return (
    <View style={flex.fill}>
      {Platform.OS === 'android' && <AndroidBack onBack={back} />}
      {building && !short && <MessageBar style={styles.above} />}
      <Screen
        wide
        scroll={empty}
        title={lookOf(section.category, t).name}
        back={back}
        actions={
          <>
            {building && short && <MessageBar style={styles.beside} />}
            <BoardActions edit={() => `/edit/board?category=${id}&from=${trail.firstShown.get(id) ?? ''}`} />
          </>
        }
      >
        {empty ? <NoPhrases categoryId={id} /> : <Tiles key={id} section={section} building={building} />}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  above: { marginTop: space.md, marginBottom: -space.xs, marginHorizontal: space.lg },
  beside: { flex: 2.5 },
});
