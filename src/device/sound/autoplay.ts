import { createStore } from 'zustand/vanilla';

/** Which of these counts as a gesture depends on the browser, and on how long the finger was down. */
const PRESSES = ['mousedown', 'pointerup', 'touchend', 'click', 'keydown'];

/**
 * A browser keeps a page silent until someone presses something. WebKit also wants the first
 * utterance, and each audio element's first use, to come within a second of that press, which a
 * dwell, a long hold or a server's answer does not. So each press makes both, silently, until they take.
 */
export function watchAutoplay(engine: SpeechSynthesis | undefined, audio: HTMLAudioElement) {
  const blocked = createStore(() => false);
  let locked = navigator.vendor.startsWith('Apple');
  const hasUtterance = () => Boolean(engine?.speaking || engine?.pending);

  function unlock() {
    if (audio.paused) audio.load();
    if (engine && !hasUtterance()) {
      engine.speak(Object.assign(new SpeechSynthesisUtterance(' '), { volume: 0 }));
    }
    locked = engine !== undefined && !hasUtterance();
  }

  function onPress({ isTrusted, type }: Event) {
    if (!isTrusted) return;
    if (locked) unlock();
    // The warning that goes with `blocked` takes room, so it must not go while a button is held down.
    if (type !== 'mousedown' && !locked) blocked.setState(false);
  }
  for (const type of PRESSES) addEventListener(type, onPress, { capture: true, passive: true });

  return {
    blocked,
    /** Ask straight after `speak`: WebKit drops an utterance that it does not allow, with no event. */
    wasDropped: () => locked && !hasUtterance(),
  };
}
