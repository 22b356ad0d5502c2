export { createRecorder, MAX_RECORDING_MS, type FinishedTake, type Recorder } from './recorder';
export { createDeviceMediaStore, emptyFolder } from './mediaStore';
export { judgeTake, playableOf, TAKE_BARS, trimOf } from './trim';
export type * from './types';
export { barsOf, WAVEFORM_BARS, waveformOf } from './waveform';
