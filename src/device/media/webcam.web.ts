import { closeStream, openStream } from './browserStream';
import type { Denied, Media, Webcam } from './types';

async function open(): Promise<Webcam | Denied> {
  const stream = await openStream({ video: { width: 1280 } });
  if (stream === 'denied') return stream;
  const video = Object.assign(document.createElement('video'), {
    srcObject: stream,
    muted: true,
    autoplay: true,
  });
  Object.assign(video.style, { position: 'absolute', width: '100%', height: '100%' });

  return {
    showIn: (view) => (view as HTMLElement | null)?.append(video),
    async capture() {
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: video.videoWidth, height: video.videoHeight });
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      return (await import('./redraw')).redraw(canvas.toDataURL());
    },
    close: () => closeStream(stream),
  };
}

/** A phone's browser opens the camera app from a file field. A computer's would only offer files. */
export const openWebcam: Media['openWebcam'] = 'capture' in HTMLInputElement.prototype ? null : open;
