/** Each video's captions, with the seconds that each stays for. The videos are cut to these times. */
export const VIDEOS = {
  talking: { keys: 6, chips: 7, speak: 4, large: 5, history: 6 },
  phrases: { starters: 7, tiles: 6, add: 5, write: 7, saved: 6 },
  scanning: { openScanning: 6, preset: 6, keep: 6, rows: 10, everything: 12 },
  appearance: { openAppearance: 5, theme: 7, size: 5, everywhere: 6 },
} as const;

export type VideoName = keyof typeof VIDEOS;
export type CaptionOf<Name extends VideoName> = Name extends VideoName ? keyof (typeof VIDEOS)[Name] : never;

export const VIDEO_NAMES = Object.keys(VIDEOS) as VideoName[];

/** The window that is filmed, in points. */
export const VIDEO_SIZE = { width: 390, height: 720 };

export const videoFile = (name: VideoName) => `${name}.mp4`;

export interface Caption {
  name: CaptionOf<VideoName>;
  /** In seconds. */
  start: number;
  end: number;
}

export function captionsOf(video: VideoName): Caption[] {
  let end = 0;
  return Object.entries(VIDEOS[video]).map(([name, seconds]) => ({
    name: name as Caption['name'],
    start: end,
    end: (end += seconds),
  }));
}

/** The place of the caption on show. The last one stays when the video has ended. */
export const captionAt = (captions: readonly Caption[], seconds: number) =>
  captions.slice(1).filter(({ start }) => start <= seconds).length;
