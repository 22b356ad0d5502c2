import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFormat } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { DEFAULT_METHOD, methodOf, needsTwo, presetOf, review, takesTwoTouches } from '@/services/access';
import { callHoldOf, callWayOf, longPressOf, type AccessOptions } from '@/types/records';

/** The methods that can be turned on in place of direct touch. */
export const METHOD_TITLES = [
  { name: 'scanning', title: 'access.builder.title' },
  { name: 'pointer', title: 'access.pointer.title' },
] as const;

const ARROWS = { right: '→', left: '←', down: '↓', up: '↑' };

/** A key as it is printed on a keyboard or a switch interface. */
export const keyName = (code: string) => code.replace(/^(Key|Digit)/, '');

/** How to work the app with these options, in plain sentences. */
export function useInstructions(options: AccessOptions): string {
  const { t } = useTranslation();
  const { seconds } = useFormat();
  const { advanceSource, selectSource } = options;
  const { name } = methodOf(options);
  const scans = name === 'scanning';
  const holdMs = name === 'touch' ? options.holdMs : options.switchHoldMs;
  const longPress = { time: seconds(options.longPressMs) };

  function inputs(): string[] {
    if (longPressOf(options) === 'select') return [t('access.sentences.shortAndLong', longPress)];
    if (needsTwo(options, 'switch')) return [t('access.sentences.twoSwitches')];
    if (needsTwo(options, 'tap')) return [t('access.sentences.halves')];
    if (advanceSource === selectSource)
      return [
        t('access.sentences.swipes', {
          next: ARROWS[options.swipeNext],
          select: ARROWS[options.swipeSelect],
        }),
      ];
    return [
      t(`access.moves.${advanceSource}`, { time: seconds(options.intervalMs) }),
      t(`access.selects.${selectSource}`, { time: seconds(options.dwellMs) }),
    ];
  }

  if (name === 'pointer' && options.pointerSelect === 'dwell')
    return t('access.pointer.howToDwell', { time: seconds(options.pointerDwellMs) });
  const sentences = scans ? inputs() : name === 'pointer' ? [t('access.pointer.howToPress')] : [];
  if (scans && longPressOf(options) === 'back') sentences.push(t('access.sentences.longBack', longPress));
  if (name === 'touch' && takesTwoTouches(options)) sentences.push(t('access.preview.twoTouches'));
  if (holdMs > 0) sentences.push(t('access.sentences.hold', { time: seconds(holdMs) }));
  if (callWayOf(options) === 'hold')
    sentences.push(t('access.call.howToHold', { time: seconds(callHoldOf(options)) }));
  return sentences.join(' ');
}

/** The method in a few words, such as "One switch, 1.0 s". */
export function useAccessSummary(options: AccessOptions): string {
  const { t } = useTranslation();
  const { seconds } = useFormat();
  const preset = presetOf(options);
  const scanName = preset ? t(`access.presets.${preset}`) : t('access.builder.title');
  const scanMs = options.advanceSource === 'timer' ? options.intervalMs : 0;
  const { name, ms } = {
    touch: { name: t('access.touch.title'), ms: options.holdMs },
    scanning: { name: scanName, ms: scanMs },
    pointer: {
      name: t('access.pointer.shortTitle'),
      ms: options.pointerSelect === 'dwell' ? options.pointerDwellMs : 0,
    },
  }[methodOf(options).name];
  return ms > 0 ? `${name}, ${seconds(ms)}` : name;
}

/** How the confirmed settings are serving their user. It does not follow each press, so a screen holds still. */
export function useReview() {
  const { access, keyboardType } = useRuntime();
  const { options } = useStore(access.confirmed) ?? DEFAULT_METHOD;
  return { options, ...review(access.attempts(), options, useStore(keyboardType) === 'qwerty') };
}
