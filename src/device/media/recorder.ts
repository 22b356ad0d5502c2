import {
  AudioModule,
  IOSOutputFormat,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { mediaTypeOf } from '@/lib/mediaType';
import { finishWav } from '@/lib/wav';

import { setAudioMode } from '../sound';
import type { Denied, MediaFile, Take } from './types';

const { HIGH_QUALITY } = RecordingPresets;

/** MP4 has no index until it is closed, so a crash would leave nothing that plays. WAV and ADTS need none. */
const OPTIONS: RecordingOptions = {
  ...HIGH_QUALITY,
  numberOfChannels: 1,
  isMeteringEnabled: true,
  ios: { ...HIGH_QUALITY.ios, extension: '.wav', outputFormat: IOSOutputFormat.LINEARPCM },
  android: { extension: '.aac', outputFormat: 'aac_adts', audioEncoder: 'aac' },
};

async function clipIn(file: File): Promise<MediaFile | null> {
  if (!file.exists) return null;
  const written = await file.bytes();
  const type = mediaTypeOf(written);
  const bytes = type === 'audio/wav' ? finishWav(written) : written;
  return type && bytes && { bytes, type };
}

/** Best first. Each matches a port's uid as well as its type, which expo-audio passes on unconverted. */
const FULL_QUALITY_INPUTS = [/Wired|USBAudio|Line ?In/, /Built-?In/];

/** iOS would take a paired speaker's or headset's microphone, which records at telephone quality. */
function avoidHandsFree(recorder: AudioRecorder) {
  const inputs = recorder.getAvailableInputs();
  const [best] = FULL_QUALITY_INPUTS.flatMap((kind) =>
    inputs.filter(({ type, uid }) => kind.test(`${type} ${uid}`)),
  );
  if (best && inputs.length > 1) recorder.setInput(best.uid);
}

export async function startRecording(rescuable = false): Promise<Take | Denied> {
  if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';
  await setAudioMode('recording');

  const recorder = new AudioModule.AudioRecorder(OPTIONS);
  let file: File;
  try {
    // Only this call applies the options' `ios` and `android` parts, which name the codec.
    await recorder.prepareToRecordAsync({ ...OPTIONS, directory: rescuable ? 'document' : 'cache' });
    if (!recorder.uri) throw new Error('The recorder has no file');
    file = new File(recorder.uri);
    if (Platform.OS === 'ios') avoidHandsFree(recorder);
    recorder.record();
  } catch (error) {
    recorder.release();
    throw error;
  }

  return {
    // Not the whole path, because an update can move the app's documents.
    remnant: rescuable ? `${file.parentDirectory.name}/${file.name}` : null,
    decibels: () => recorder.getStatus().metering ?? -Infinity,
    async stop() {
      try {
        await recorder.stop();
        const clip = await clipIn(file);
        if (!clip) throw new Error('The recorder wrote no sound');
        return clip;
      } finally {
        recorder.release();
        if (!rescuable && file.exists) file.delete();
      }
    },
  };
}

export const readRemnant = (remnant: string) => clipIn(new File(Paths.document, remnant));

export async function removeRemnant(remnant: string) {
  const file = new File(Paths.document, remnant);
  if (file.exists) file.delete();
}
