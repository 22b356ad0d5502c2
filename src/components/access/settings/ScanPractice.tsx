import { useIsFocused } from 'expo-router';
import { use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Card, RowWording, SelectorView, Text, useMethodNeeds } from '@/components/ui';
import { RuntimeContext, useShell } from '@/runtime/context';
import { isCommand, SCREEN_INPUT, screenIsSwitch, turnOn, type Selector } from '@/services/access';

import { keyName, useInstructions } from '../describe';
import { ScreenSwitch } from '../layer/ScreenSwitch';
import { ScanStatus } from '../layer/ToolBar';
import { PracticeKeys, STAR } from './PracticeKeys';
import type { DraftProps } from './useAccessDraft';
import { useBorrowedSwitches, useKeyListener, usePractice } from './usePractice';

const BORROWED_MS = 45_000;

function LastPress({ selector }: { selector: Selector }) {
  const { t } = useTranslation();
  const press = useStore(selector.lastPress);
  const input = press?.input === SCREEN_INPUT ? t('access.sources.tap') : keyName(press?.input ?? '');
  return (
    <View aria-live="polite">
      <Text preset="caption" tone="softInk">
        {press ? t('access.practice.lastPress', { input, ms: press.heldMs }) : t('access.practice.noPress')}
      </Text>
      {press && (
        <Text preset="label" tone={isCommand(press.result) ? 'ink' : 'accent'}>
          {isCommand(press.result)
            ? t(`access.commands.${press.result}`)
            : press.result === 'call'
              ? t('access.tools.call')
              : t(`access.ignored.${press.result}`)}
        </Text>
      )}
    </View>
  );
}

/** The live test. It runs by itself unless the screen, the switches, or Space and Enter, are needed to get about. */
export function ScanPractice({ draft, onStar }: DraftProps & { onStar?(): void }) {
  const { t } = useTranslation();
  const { clock, notices } = useShell();
  const [started, setStarted] = useState(false);
  const [tabbing, setTabbing] = useState(false);
  // A trial is answered with the switches, so the test gives them back.
  if (started && draft.onTrial) setStarted(false);
  const workable = useIsFocused() && draft.name === 'scanning' && !draft.problem;
  const { handsFree } = useMethodNeeds();
  const takesScreen = screenIsSwitch(draft.options);
  const running = workable && (started || (draft.onDevice && !handsFree && !tabbing && !takesScreen));
  const screenTest = use(RuntimeContext)?.access.screenTest;
  const selector = usePractice(draft.method, running);
  const instructions = useInstructions({ ...draft.options, ...turnOn('scanning') });
  const strangerSince = useRef(0);

  useBorrowedSwitches(running && started, BORROWED_MS, () => setStarted(false));
  useEffect(() => {
    if (!running || !takesScreen) return;
    screenTest?.setState({ selector, stop: () => setStarted(false) });
    return () => screenTest?.setState(null, true);
  }, [running, takesScreen, screenTest, selector]);
  useKeyListener((edge) => {
    const { code, down, repeat } = edge;
    if (!down) draft.notePress(code);
    if (selector.key(edge)) return true;
    if (code === 'Tab') setTabbing(true);
    if (down && !repeat) strangerSince.current = clock.elapsed();
    const heldMs = Math.round(clock.elapsed() - strangerSince.current);
    if (!down) selector.lastPress.setState({ input: code, heldMs, result: 'notASwitch' }, true);
    return false;
  }, running);

  function start() {
    draft.change(turnOn('scanning'));
    setStarted(true);
  }

  function check(face: string) {
    if (face !== STAR) return;
    notices.done(t('access.practice.done'));
    setStarted(false);
    onStar?.();
  }

  return (
    <Card taped>
      <View>
        <RowWording
          title={t('access.practice.title')}
          detail={`${t('access.practice.hint')} ${instructions}`}
        />
      </View>
      <SelectorView selector={selector} reveals={started}>
        <PracticeKeys disabled={!running} onSelect={check} />
        <ScanStatus selector={selector} />
      </SelectorView>
      <LastPress selector={selector} />
      {!running && (
        <Button
          icon="play"
          label={t('access.practice.start')}
          cue={`${t('access.practice.title')}. ${t('access.practice.hint')}`}
          disabled={draft.problem !== null}
          onSelect={start}
        />
      )}
      {/* On the web platform, a supporter tries it on the card alone. */}
      {running && takesScreen && !screenTest && <ScreenSwitch selector={selector} />}
    </Card>
  );
}
