import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Directional, flex, ScanGroup, useCovered, useMethodNeeds } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { useRuntime, useSettings } from '@/runtime/context';
import { arrangementOf, layoutsIn, type Writer } from '@/services/talk';
import { corner } from '@/theme';

import { ChipRow } from './chips/ChipRow';
import { ComposerLayout } from './ComposerLayout';
import { EditButtons, type LanguageToggle } from './EditButtons';
import { KeyPad } from './keys/KeyPad';
import { MessageInput } from './message/MessageInput';
import { MessageText } from './message/MessageText';
import { RuledPaper } from './message/RuledPaper';
import { SCAN_ORDER } from './scanOrder';
import { CHIP_KEYS, usePhysicalKeys } from './usePhysicalKeys';

interface Props extends LanguageToggle {
  writer: Writer;
  /** Names the text. */
  label: string;
  /** False while another screen is in front. */
  focused?: boolean;
  main: ReactNode;
  actionsCue: string;
  tools?: readonly ReactNode[];
  toolsCue?: string;
  sentence?: ReactNode;
  shortcuts?: ReactNode;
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
    tools,
    toolsCue,
    otherLang,
    onToggle,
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

  const sheet = (
    <Directional direction={LANGUAGES[lang].direction} style={flex.fill}>
      <ScanGroup cue={toolsCue} order={SCAN_ORDER.sheet} style={styles.sheet}>
        <RuledPaper lang={lang} tools={tools}>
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
      </ScanGroup>
    </Directional>
  );
  return (
    <ComposerLayout
      {...slots}
      sheet={sheet}
      editButtons={<EditButtons writer={writer} otherLang={otherLang} onToggle={onToggle} />}
      chips={!writer.secret && <ChipRow writer={writer} hints={chipKeys} />}
      keys={layout && <KeyPad writer={writer} layout={layout} />}
      // Both languages get the taller one's room, so that the toggle stays under the finger.
      keyRows={Math.max(...[lang, otherLang ?? lang].map((tag) => layoutOf?.(tag).letters.length ?? 0))}
      fewKeys={arrangement === 'tenKey'}
      scanning={scanning}
    />
  );
}

const styles = StyleSheet.create({ sheet: { flex: 1, borderRadius: corner.key } });
