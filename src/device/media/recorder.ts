import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';

import type { Denied, Take } from './types';

export async function startRecording(): Promise<Take | Denied> {
  if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });

  // AAC on both platforms.
  const options = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, isMeteringEnabled: true };
  const recorder = new AudioModule.AudioRecorder(options);
  try {
    // Only this call applies the options' `ios` and `android` parts, which name the codec.
    await recorder.prepareToRecordAsync(options);
    recorder.record();
  } catch (error) {
    recorder.release();
    throw error;
  }

  return {
    decibels: () => recorder.getStatus().metering ?? -Infinity,
    async stop() {
      try {
        await recorder.stop();
        if (!recorder.uri) throw new Error('The recorder wrote no file');
        const temporary = new File(recorder.uri);
        const bytes = await temporary.bytes();
        temporary.delete();
        return { bytes, type: 'audio/mp4' };
      } finally {
        recorder.release();
      }
    },
  };
}
