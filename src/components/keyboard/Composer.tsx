import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Directional, flex, ScanGroup, useCovered, useMethodNeeds } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { useRuntime, useSettings } from '@/runtime/context';
import { arrangementOf, layoutsIn, type Writer } from '@/services/talk';
import { corner } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { ChipRow } from './chips/ChipRow';
import { ComposerLayout } from './ComposerLayout';
import type { Conversation } from './composerRows';
import { EditButton, LanguageToggle } from './EditButtons';
import { KeyPad } from './keys/KeyPad';
import { MessageInput } from './message/MessageInput';
import { directionOf, hasOtherLanguage, MessageLanguage, typefaceLangOf } from './message/MessageLanguage';
import { MessageText } from './message/MessageText';
import { RuledPaper } from './message/RuledPaper';
import { SCAN_ORDER } from './scanOrder';
import { CHIP_KEYS, usePhysicalKeys } from './usePhysicalKeys';

interface Props {
  writer: Writer;
  /** Names the text. */
  label: string;
  /** False while another screen is in front. */
  focused?: boolean;
  main: ReactNode;
  chipsCue: string;
  /** Where the language toggle leads. With null there is none. */
  otherLang: LanguageTag | null;
  onToggle(lang: LanguageTag): void;
  /** False for a text whose language does not matter, such as a search or a name. */
  spoken?: boolean;
  tools?: readonly ReactNode[];
  toolsCue?: string;
  /** Lies over the message's top edge. */
  badge?: ReactNode;
  sentence?: ReactNode;
  conversation?: Conversation;
  /** Without it, Enter starts a new line. */
  onEnter?(): void;
  onEscape?(): void;
}

const NO_KEYS: readonly string[] = [];

/** Everything needed to write with a writer, on the user's own kind of keyboard. */
export function Composer(props: Props) {
  const {
    writer,
    label,
    focused = true,
    tools = [],
    toolsCue,
    badge,
    otherLang,
    onToggle,
    spoken = true,
    onEnter,
    onEscape,
    ...slots
  } = props;
  const runtime = useRuntime();
  const type = useStore(runtime.keyboardType);
  const { scanOrder: scanning, ownKeyboard } = useMethodNeeds();
  const reachable = ownKeyboard && type !== 'numeric10' ? 'qwerty' : type;
  const arrangement = arrangementOf(reachable, useSettings('typing').letterOrder, scanning);
  const lang = useStore(writer.store, (state) => state.lang);
  const active = !useCovered() && focused;

  const layoutOf = useMemo(() => arrangement && layoutsIn(arrangement), [arrangement]);
  const layout = layoutOf && layoutOf(lang);
  useLayoutEffect(() => writer.setLayout(layout), [writer, layout]);
  const chipKeys = type === 'bluetooth' && !layout ? CHIP_KEYS : NO_KEYS;
  usePhysicalKeys({ writer, active, chipKeys, onEnter, onEscape });

  // Both languages get the larger one's room, so that the toggle stays under the finger.
  const pads = [lang, otherLang ?? lang].map((tag) => layoutOf?.(tag).letters ?? []);
  const { direction } = LANGUAGES[lang];
  const messageDirection = useStore(writer.store, directionOf);
  const typefaceLang = useStore(writer.store, typefaceLangOf);
  const mixed = useStore(writer.store, hasOtherLanguage);
  const language = spoken && otherLang && (
    <MessageLanguage key="language" {...{ writer, otherLang, onToggle }} />
  );
  const paperTools = language && mixed ? { tools: [...tools, language] } : { tools, spareTool: language };
  const sheet = (
    <Directional direction={messageDirection} style={flex.fill}>
      <ScanGroup cue={toolsCue} order={SCAN_ORDER.sheet} style={styles.sheet}>
        <RuledPaper lang={typefaceLang} {...paperTools}>
          {(ruling) =>
            layout ? (
              <MessageText {...ruling} writer={writer} label={label} />
            ) : (
              <MessageInput
                {...ruling}
                writer={writer}
                label={label}
                hardware={type === 'bluetooth'}
                active={active}
                onEnter={onEnter}
              />
            )
          }
        </RuledPaper>
        {badge}
      </ScanGroup>
    </Directional>
  );
  return (
    <ComposerLayout
      {...slots}
      sheet={sheet}
      direction={direction}
      language={otherLang && <LanguageToggle lang={otherLang} onToggle={onToggle} />}
      clear={<EditButton writer={writer} type="clear" />}
      deleteWord={<EditButton writer={writer} type="deleteWord" />}
      undo={<EditButton writer={writer} type="undo" />}
      chips={!writer.secret && ((grid) => <ChipRow {...grid} writer={writer} hints={chipKeys} />)}
      keys={layout && <KeyPad writer={writer} layout={layout} />}
      keyRows={Math.max(...pads.map((rows) => rows.length))}
      keyColumns={Math.min(...pads.map((rows) => rows[0]?.length ?? 0))}
      scanning={scanning}
    />
  );
}

const styles = StyleSheet.create({ sheet: { flex: 1, borderRadius: corner.key } });
