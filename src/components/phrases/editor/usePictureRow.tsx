import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  flex,
  Icon,
  Row,
  Selectable,
  useInterfaceLang,
  useSpokenChange,
  type IconName,
} from '@/components/ui';
import { corner, opacity, size, space, useTheme } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { Picture, useSymbolLookup } from '../tiles/pictures';
import { SymbolSheet } from './SymbolSheet';

interface Props {
  symbol: string | null;
  imageKey?: string | null;
  color: string;
  /** The words to suggest a symbol for. They are in the interface's language unless `lang` says otherwise. */
  text: string;
  lang?: LanguageTag;
  /** Null removes the picture, whichever kind it is. */
  onSymbol(symbol: string | null): void;
  /** Buttons for other sources. */
  sources?: ReactNode;
}

function Corner({ icon }: { icon: IconName }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.corner, { backgroundColor: colors.accent }]}>
      <Icon name={icon} size={size.smallIcon} color={colors.onAccent} />
    </View>
  );
}

/**
 * The chosen picture or else a suggested one, and the ways to choose another. Turning a tablet moves the
 * `row` to another pane, so the `sheet` that it opens is for the editor to keep in one place.
 */
export function usePictureRow({ onSymbol, text, lang, sources, ...picture }: Props) {
  const { t } = useTranslation();
  const { colors, outlineWidth } = useTheme();
  const [picking, setPicking] = useState(false);
  const interfaceLang = useInterfaceLang();
  const suggested = useSymbolLookup(lang ?? interfaceLang)?.forText(text) ?? [];
  const best = suggested.at(0);
  const vacant = [
    flex.fill,
    styles.round,
    styles.dashed,
    { borderColor: colors.outline, borderWidth: outlineWidth * 2 },
  ];
  const inner = [flex.fill, { borderRadius: corner.control - outlineWidth * 2 }];
  const chosen = picture.symbol ?? picture.imageKey;
  useSpokenChange(`${t('phrases.editor.picture')}. ${chosen ? t('common.on') : t('common.off')}`);
  const row = (
    <Row cue={t('phrases.editor.picture')} style={styles.row}>
      {chosen ? (
        <Selectable
          label={t('phrases.editor.removePicture')}
          onSelect={() => onSymbol(null)}
          style={[flex.fill, styles.round, { borderColor: colors.accent, borderWidth: outlineWidth * 2 }]}
        >
          <Picture {...picture} style={inner} />
          <Corner icon="close" />
        </Selectable>
      ) : best ? (
        <Selectable
          label={t('phrases.symbols.useSuggested', { word: best.name })}
          onSelect={() => onSymbol(best.id)}
          style={vacant}
        >
          <Picture symbol={best.id} style={inner} />
          <Corner icon="add" />
        </Selectable>
      ) : (
        <View style={[vacant, styles.empty]} />
      )}
      <Button
        shape="stacked"
        icon="symbol"
        label={t('phrases.editor.symbol')}
        onSelect={() => setPicking(true)}
      />
      {sources}
    </Row>
  );
  const sheet = picking && (
    <SymbolSheet suggested={suggested} onPick={onSymbol} onClose={() => setPicking(false)} />
  );
  return { row, sheet };
}

const styles = StyleSheet.create({
  row: { minHeight: size.action },
  round: { borderRadius: corner.control },
  dashed: { borderStyle: 'dashed' },
  empty: { opacity: opacity.disabled },
  corner: {
    position: 'absolute',
    top: -space.sm,
    end: -space.sm,
    width: size.icon,
    height: size.icon,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
