import { decibelsOf } from '@/lib/samples';
import { encodeWav } from '@/lib/wav';

import { closeStream, openStream } from './browserStream';
import type { Denied, Take } from './types';

/** A minute of it is 5.3 MB. */
const SAMPLE_RATE = 44_100;

/** Browsers record WebM, which an iPhone does not play. */
async function toWav(recorded: Blob) {
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const audio = await decoder.decodeAudioData(await recorded.arrayBuffer());
  return encodeWav(audio.getChannelData(0), SAMPLE_RATE);
}

export async function startRecording(): Promise<Take | Denied> {
  // The filters meant for calls, which expo-audio leaves on, take a weak or breathy voice for noise.
  const stream = await openStream({ audio: { echoCancellation: false, noiseSuppression: false } });
  if (stream === 'denied') return stream;

  const context = new AudioContext();
  const meter = context.createAnalyser();
  // A studio microphone may be on either channel, so the two are mixed.
  const mono = new MediaStreamAudioDestinationNode(context, { channelCount: 1 });
  context.createMediaStreamSource(stream).connect(meter).connect(mono);
  const samples = new Float32Array(meter.fftSize);

  const recorder = new MediaRecorder(mono.stream, { audioBitsPerSecond: 192_000 });
  const recorded = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
  recorder.start();

  return {
    decibels() {
      meter.getFloatTimeDomainData(samples);
      return decibelsOf(samples);
    },
    async stop() {
      recorder.stop();
      closeStream(stream);
      void context.close();
      return { bytes: await toWav(await recorded), type: 'audio/wav' };
    },
  };
}
