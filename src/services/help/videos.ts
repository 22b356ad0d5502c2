/** Each video's captions, with the seconds that each stays for. The videos are cut to these times. */
const VIDEOS = {
  talking: { keys: 6, chips: 6, row: 8, speak: 6, large: 6, history: 6 },
  phrases: { starters: 10, tiles: 7, add: 5, write: 8, saved: 9 },
  scanning: { openScanning: 7, preset: 7, keep: 6, rows: 12, everything: 20 },
  appearance: { openAppearance: 5, theme: 9, size: 6, everywhere: 7 },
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
