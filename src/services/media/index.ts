export { createRecorder, MAX_RECORDING_MS, type Recorder } from './recorder';
export { createDeviceShelf } from './shelf';
export type * from './types';
export { WAVEFORM_BARS, waveformOf } from './waveform';
