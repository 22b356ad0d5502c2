import type { Denied } from './types';

/** Rejects if the microphone or camera is missing or busy, which no permission would mend. */
export async function openStream(wanted: MediaStreamConstraints): Promise<MediaStream | Denied> {
  try {
    return await navigator.mediaDevices.getUserMedia(wanted);
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
    throw error;
  }
}

export const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());
