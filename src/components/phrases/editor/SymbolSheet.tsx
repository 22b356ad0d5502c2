import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Callout,
  ChoiceSheet,
  Loading,
  PickerBox,
  Row,
  Sheet,
  Text,
  TextField,
  useInterfaceLang,
  useScreenQuery,
  useWindowShape,
} from '@/components/ui';
import { useSettings, useShell } from '@/runtime/context';
import { searchSymbols, SYMBOL_GROUPS, type NamedSymbol, type SymbolGroup } from '@/services/symbols';
import { size, SURFACE_COLORS, useTheme } from '@/theme';

import { NothingFound } from '../emptyStates';
import { idealWidthOf } from '../tiles/geometry';
import { Picture } from '../tiles/pictures';
import { Tile } from '../tiles/Tile';
import { TileGrid } from '../tiles/TileGrid';

// prettier-ignore
const GROUP_SYMBOLS: Record<SymbolGroup, string> = {
  words: 'F133', care: '1FA7A', faces: '1F60A', people: '1F44B', food: '1F34E', things: '1F4F1',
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
  /** These lead the page that the sheet opens on. */
  suggested: readonly NamedSymbol[];
  onPick(symbol: string): void;
  onClose(): void;
}

export function SymbolSheet({ suggested, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const { short } = useWindowShape();
  const { data, isError: failed, refetch: reload } = useSymbolEntries();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<SymbolGroup>(SYMBOL_GROUPS[0]);
  const [choosingGroup, setChoosingGroup] = useState(false);
  const searching = query.trim() !== '';
  const [leading] = useState(() => suggested.map(({ id }) => id));
  const shown = useMemo(() => {
    if (!data) return [];
    if (searching) return searchSymbols(data.entries, query);
    const byId = new Map(data.entries.map((entry) => [entry.id, entry]));
    const ids = new Set([...(group === SYMBOL_GROUPS[0] ? leading : []), ...data.catalogue[group]]);
    return [...ids].flatMap((id) => byId.get(id) ?? []);
  }, [data, group, leading, query, searching]);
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
      {!data && !failed ? (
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
            <Tile
              key={id}
              label={name}
              symbol={id}
              color={SURFACE_COLORS.white}
              box={box}
              onSelect={() => pick(id)}
            />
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
});
