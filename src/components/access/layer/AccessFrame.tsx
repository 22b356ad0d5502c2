import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { flex, NoticeHost, SelectorView, useWindowShape } from '@/components/ui';
import { Layer } from '@/components/ui/overlays/Overlay';
import { useShell } from '@/runtime/context';
import {
  methodOf,
  onFirstPress as listenForFirstPress,
  screenIsSwitch,
  type AccessSession,
} from '@/services/access';

import { PointerTools, RestingStatus } from '../pointer/PointerTools';
import { ScreenSwitch } from './ScreenSwitch';
import { Corner, HOLD_MS, SupporterCorner } from './SupporterCorner';
import { CallWarning, ScanStatus, ToolBar } from './ToolBar';

interface Props {
  session: AccessSession;
  /** What a switch does under direct touch. */
  onFirstPress?(code: string): void;
  /** Lies over every screen and dialog. */
  cover?: ReactNode;
  scanTools?: ReactNode;
  pointerTools?: ReactNode;
  children: ReactNode;
}

function Keys({ keepsFocus }: { keepsFocus: boolean }) {
  const { KeySource } = useShell().device.input;
  return <KeySource place={usePathname()} keepsFocus={keepsFocus} />;
}

export function AccessFrame({
  session,
  onFirstPress,
  cover,
  scanTools,
  pointerTools = <PointerTools />,
  children,
}: Props) {
  const { t } = useTranslation();
  const { input } = useShell().device;
  const { short } = useWindowShape();
  const { selector } = session;
  const { options } = useStore(selector.method);
  const standsAside = useStore(session.borrowers) > 0;
  const test = useStore(session.screenTest);
  const { needs, hearsKeys } = methodOf(options);
  const covered = Boolean(cover);

  useEffect(() => session.run(), [session]);
  useEffect(() => {
    if (onFirstPress && !needs.handsFree) return listenForFirstPress(input, onFirstPress);
  }, [input, onFirstPress, needs]);

  return (
    <input.PointerSource>
      <SelectorView selector={selector} style={[styles.frame, short && styles.barAtSide]}>
        <Keys keepsFocus={hearsKeys(options)} />
        {/* If a phone flattened this view, a lit control in it would rise above the screen switch. */}
        <View collapsable={false} style={flex.fill}>
          <NoticeHost>
            <Layer covered={covered} style={flex.fill}>
              {children}
            </Layer>
            {cover}
          </NoticeHost>
          <CallWarning selector={selector}>
            {needs.hover ? <RestingStatus /> : <ScanStatus selector={selector} />}
          </CallWarning>
        </View>
        {needs.hover && pointerTools}
        {needs.scanOrder && (
          <ToolBar label={t('access.builder.title')} roomForCorner={screenIsSwitch(options)}>
            {scanTools}
          </ToolBar>
        )}
        {test && (
          <>
            <ScreenSwitch selector={test.selector} />
            <Corner label={t('access.supporter.hold')} holdMs={HOLD_MS} onSelect={test.stop} />
          </>
        )}
        {!test && screenIsSwitch(options) && (
          <>
            {!standsAside && <ScreenSwitch selector={selector} />}
            {/* A cover must be answered by scanning, so it ends a supporter's turn. */}
            <SupporterCorner key={String(covered)} session={session} />
          </>
        )}
      </SelectorView>
    </input.PointerSource>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  barAtSide: { flexDirection: 'row' },
});
