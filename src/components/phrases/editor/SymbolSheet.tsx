import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Callout,
  ChoiceSheet,
  flex,
  Loading,
  PickerBox,
  Row,
  Selectable,
  Sheet,
  Text,
  TextField,
  useInterfaceLang,
  useRaised,
  useScreenQuery,
  useWindowShape,
} from '@/components/ui';
import { useSettings, useShell } from '@/runtime/context';
import { searchSymbols, SYMBOL_GROUPS, type SymbolGroup } from '@/services/symbols';
import { corner, size, space, useTheme } from '@/theme';

import { NothingFound } from '../emptyStates';
import { idealWidthOf } from '../tiles/geometry';
import { Picture } from '../tiles/pictures';
import { TileGrid } from '../tiles/TileGrid';

// prettier-ignore
const GROUP_SYMBOLS: Record<SymbolGroup, string> = {
  care: '1FA7A', faces: '1F60A', people: '1F44B', food: '1F34E', things: '1F4F1',
  places: '1F3E0', activities: '26BD', nature: '1F333', signs: '2757',
};

/** The symbols, searchable in the interface's language and in the two that the user speaks. */
function useSymbolEntries() {
  const { symbols } = useShell();
  const interfaceLang = useInterfaceLang();
  const { primaryLang, secondaryLang } = useSettings('profile');
  const langs = [interfaceLang, primaryLang, secondaryLang ?? primaryLang];
  return useScreenQuery(langs, () => symbols.list(langs));
}

interface Props {
  onPick(symbol: string): void;
  onClose(): void;
}

export function SymbolSheet({ onPick, onClose }: Props) {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const { short } = useWindowShape();
  const raised = useRaised();
  const { data: entries, isError: failed, refetch: reload } = useSymbolEntries();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<SymbolGroup>(SYMBOL_GROUPS[0]);
  const [choosingGroup, setChoosingGroup] = useState(false);
  const searching = query.trim() !== '';
  const shown = useMemo(() => {
    if (!entries) return [];
    return searching ? searchSymbols(entries, query) : entries.filter((entry) => entry.group === group);
  }, [entries, group, query, searching]);
  const groupLook = (name: SymbolGroup) => ({
    title: t(`phrases.symbols.groups.${name}`),
    leading: <Picture symbol={GROUP_SYMBOLS[name]} />,
  });

  function pick(id: string) {
    onClose();
    onPick(id);
  }

  return (
    <Sheet shape="full" title={t('phrases.editor.symbol')} onClose={onClose}>
      <Row wrap>
        <TextField
          kind="search"
          label={t('phrases.symbols.search')}
          value={query}
          onChange={setQuery}
          style={styles.filter}
        />
        {!searching && (
          <PickerBox
            label={t('phrases.symbols.group')}
            {...groupLook(group)}
            style={styles.filter}
            onSelect={() => setChoosingGroup(true)}
          />
        )}
      </Row>
      {!entries && !failed ? (
        <Loading />
      ) : failed ? (
        <Callout tone="problem" text={t('phrases.symbols.failed')}>
          <Button label={t('common.tryAgain')} onSelect={() => reload()} />
        </Callout>
      ) : shown.length === 0 ? (
        <NothingFound />
      ) : (
        <TileGrid
          listKey={`${group} ${query}`}
          items={shown}
          idealWidth={idealWidthOf('symbol', fontScale)}
          renderTile={({ id, name }, box) => (
            <Selectable key={id} label={name} onSelect={() => pick(id)} style={[styles.cell, raised, box]}>
              <Picture symbol={id} style={flex.fill} />
            </Selectable>
          )}
        />
      )}
      {!short && shown.length > 0 && (
        <Text preset="small" face="regular" tone="softInk" align="center">
          {t('phrases.symbols.credit')}
        </Text>
      )}
      {choosingGroup && (
        <ChoiceSheet
          title={t('phrases.symbols.group')}
          options={SYMBOL_GROUPS.map((value) => ({ value, ...groupLook(value) }))}
          value={group}
          onChange={setGroup}
          onClose={() => setChoosingGroup(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 1, flexShrink: 1, flexBasis: size.dialog / 2 },
  cell: { borderRadius: corner.key, padding: space.xs },
});
