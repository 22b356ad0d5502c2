import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useRuntime } from '@/runtime/context';

const TICK_MS = 200;

function seek(player: VideoPlayer, seconds: number) {
  player.currentTime = seconds;
}

/** Plays the video at an address as soon as it has loaded, and follows where it has got to. */
export function usePlayback(address: string, onFailure: () => void) {
  const { clock, speech } = useRuntime();
  const player = useVideoPlayer(address, (created) => {
    // The videos are silent. Saying so lets a browser start one, and keeps it from interrupting the voice.
    created.muted = true;
    created.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const [seconds, setSeconds] = useState(0);
  const started = useRef(false);
  const ended = useRef(false);
  useEventListener(player, 'playToEnd', () => {
    ended.current = true;
    setSeconds(player.duration);
  });

  function goTo(time: number) {
    ended.current = false;
    seek(player, time);
    setSeconds(time);
  }

  function play() {
    if (ended.current) goTo(0);
    started.current = true;
    player.play();
  }

  // The player is asked afresh, since a phone's may have settled before anything listened to it.
  const onStatus = useEffectEvent(() => {
    if (player.status === 'error') onFailure();
    if (player.status === 'readyToPlay' && !started.current) play();
  });
  useEffect(() => onStatus(), [status]);

  // In a browser, the player's own time updates would go on after the screen has closed.
  useEffect(() => {
    if (!isPlaying) return;
    let cancel = clock.after(TICK_MS, function tick() {
      setSeconds(player.currentTime);
      cancel = clock.after(TICK_MS, tick);
    });
    return () => cancel();
  }, [clock, isPlaying, player]);

  useEffect(() => () => void speech.restoreAudioMode(), [speech]);

  return { player, seconds, isPlaying, play, pause: () => player.pause(), goTo };
}
