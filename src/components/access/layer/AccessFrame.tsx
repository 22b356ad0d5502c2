import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { flex, SelectorView, useWindowShape } from '@/components/ui';
import { useShell } from '@/runtime/context';
import {
  methodOf,
  onFirstPress as listenForFirstPress,
  screenIsSwitch,
  type Session,
} from '@/services/access';

import { ScanBar, ScanStatus } from './ScanBar';
import { ScreenSwitch } from './ScreenSwitch';
import { SupporterCorner } from './SupporterCorner';

interface Props {
  session: Session;
  /** What a switch does while scanning is off. */
  onFirstPress?(code: string): void;
  /** Lies over every screen and dialog. */
  cover?: ReactNode;
  tools?: ReactNode;
  children: ReactNode;
}

function Keys({ keepsFocus }: { keepsFocus: boolean }) {
  const { KeySource } = useShell().device.input;
  return <KeySource place={usePathname()} keepsFocus={keepsFocus} />;
}

export function AccessFrame({ session, onFirstPress, cover, tools, children }: Props) {
  const { input } = useShell().device;
  const { short } = useWindowShape();
  const { selector } = session;
  const { options } = useStore(selector.method);
  const standsAside = useStore(session.borrowers) > 0;
  const { needs, hearsKeys } = methodOf(options);
  const covered = Boolean(cover);

  useEffect(() => session.run(), [session]);
  useEffect(() => {
    if (onFirstPress && !needs.handsFree) return listenForFirstPress(input, onFirstPress);
  }, [input, onFirstPress, needs]);

  return (
    <SelectorView selector={selector} style={[styles.frame, short && styles.barAtSide]}>
      <Keys keepsFocus={hearsKeys(options)} />
      {/* If a phone flattened this view, a lit control in it would rise above the screen switch. */}
      <View collapsable={false} style={flex.fill}>
        <View collapsable={false} style={flex.fill} aria-hidden={covered} {...{ inert: covered }}>
          {children}
        </View>
        {cover}
        <ScanStatus selector={selector} />
      </View>
      {needs.tools && <ScanBar roomForCorner={screenIsSwitch(options)}>{tools}</ScanBar>}
      {screenIsSwitch(options) && (
        <>
          {!standsAside && <ScreenSwitch selector={selector} />}
          {/* A cover must be answered by scanning, so it ends a supporter's turn. */}
          <SupporterCorner key={String(covered)} session={session} />
        </>
      )}
    </SelectorView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  barAtSide: { flexDirection: 'row' },
});
