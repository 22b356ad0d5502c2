export { createRecorder, MAX_RECORDING_MS, type Recorder } from './recorder';
export { createDeviceMediaStore } from './mediaStore';
export type * from './types';
export { WAVEFORM_BARS, waveformOf } from './waveform';
