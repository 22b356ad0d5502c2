import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Directional, flex, ScanGroup } from '@/components/ui';
import type { Writer } from '@/services/talk';
import { corner } from '@/theme';

import { SCAN_ORDER } from '../scanOrder';
import { useDeferredWriter } from '../useDeferredWriter';
import { directionOf, hasOtherLanguage, typefaceLangOf } from './MessageLanguage';
import { RuledPaper, type Ruling } from './RuledPaper';

export interface SheetExtras {
  tools?: readonly ReactNode[];
  toolsCue?: string;
  /** Lies over the sheet's top edge. */
  badge?: ReactNode;
}

interface Props extends SheetExtras {
  writer: Writer;
  /** Changes the message's language. It is sure of a place only while some of the message is in another. */
  languageTool: ReactNode;
  children(ruling: Ruling): ReactNode;
}

/** The paper that a text is written on, with its tools. */
export function MessageSheet({ writer, tools = [], toolsCue, badge, languageTool, children }: Props) {
  const direction = useStore(writer.store, directionOf);
  const typefaceLang = useStore(writer.store, typefaceLangOf);
  const mixed = useDeferredWriter(writer, hasOtherLanguage);
  const paperTools =
    languageTool && mixed ? { tools: [...tools, languageTool] } : { tools, spareTool: languageTool };
  return (
    <Directional direction={direction} style={flex.fill}>
      <ScanGroup cue={toolsCue} order={SCAN_ORDER.sheet} style={styles.sheet}>
        <RuledPaper lang={typefaceLang} {...paperTools}>
          {children}
        </RuledPaper>
        {badge}
      </ScanGroup>
    </Directional>
  );
}

const styles = StyleSheet.create({ sheet: { flex: 1, borderRadius: corner.key } });
