import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useCovered, useMethodNeeds, type Box } from '@/components/ui';
import { useRuntime, useSettings } from '@/runtime/context';
import { arrangementOf, layoutsIn, type Writer } from '@/services/talk';
import type { Layout } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';

import { ChipRow } from './chips/ChipRow';
import { ComposerLayout } from './ComposerLayout';
import type { Conversation } from './composerRows';
import { EditButton, LanguageToggle } from './EditButtons';
import { KeyPad } from './keys/KeyPad';
import { useWriterLang, type LanguagePair } from './languagePair';
import { MessageInput } from './message/MessageInput';
import { MessageLanguage } from './message/MessageLanguage';
import { MessageSheet, type SheetExtras } from './message/MessageSheet';
import { MessageText } from './message/MessageText';
import { CHIP_KEYS, usePhysicalKeys } from './usePhysicalKeys';

interface Props extends SheetExtras {
  writer: Writer;
  /** Names the text. */
  label: string;
  /** False while another screen is in front. */
  focused?: boolean;
  main: ReactNode;
  chipsCue: string;
  /** With null there is no language toggle. */
  pair: LanguagePair | null;
  /** False for a text whose language does not matter, such as a search or a name. */
  spoken?: boolean;
  sentence?: ReactNode;
  conversation?: Conversation;
  /** Without it, Enter starts a new line. */
  onEnter?(): void;
  onEscape?(): void;
}

const NO_KEYS: readonly string[] = [];

function Keys({ writer, layoutOf, ...box }: Box & { writer: Writer; layoutOf(lang: LanguageTag): Layout }) {
  const layout = layoutOf(useWriterLang(writer));
  useLayoutEffect(() => writer.setLayout(layout), [writer, layout]);
  return <KeyPad {...box} writer={writer} layout={layout} />;
}

/** Everything needed to write with a writer, on the user's own kind of keyboard. */
export function Composer(props: Props) {
  const {
    writer,
    label,
    focused = true,
    tools,
    toolsCue,
    badge,
    pair,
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
  const langs = useStore(
    writer.store,
    useShallow(({ lang }) => pair?.langs ?? [lang]),
  );
  const active = !useCovered() && focused;

  const layoutOf = useMemo(() => arrangement && layoutsIn(arrangement), [arrangement]);
  const chipKeys = type === 'bluetooth' && !layoutOf ? CHIP_KEYS : NO_KEYS;
  usePhysicalKeys({ writer, active, chipKeys, onEnter, onEscape });

  // Both languages get the larger one's room, so that the toggle stays under the finger.
  const pads = langs.map((lang) => layoutOf?.(lang).letters ?? []);
  const languageTool = spoken && pair && <MessageLanguage key="language" writer={writer} pair={pair} />;
  const sheet = (
    <MessageSheet {...{ writer, tools, toolsCue, badge, languageTool }}>
      {(ruling) =>
        layoutOf ? (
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
    </MessageSheet>
  );
  return (
    <ComposerLayout
      {...slots}
      sheet={sheet}
      writer={writer}
      language={pair && <LanguageToggle writer={writer} pair={pair} />}
      clear={<EditButton writer={writer} type="clear" />}
      deleteWord={<EditButton writer={writer} type="deleteWord" />}
      undo={<EditButton writer={writer} type="undo" />}
      chips={!writer.secret && ((grid) => <ChipRow {...grid} writer={writer} hints={chipKeys} />)}
      keys={layoutOf && ((box) => <Keys {...box} writer={writer} layoutOf={layoutOf} />)}
      keyRows={Math.max(...pads.map((rows) => rows.length))}
      keyColumns={Math.min(...pads.map((rows) => rows[0]?.length ?? 0))}
      scanning={scanning}
    />
  );
}
