import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Caption } from '@/services/help/videos';

import type { Shot } from './camera';

export interface Part extends Caption {
  shots: readonly Shot[];
}

const FRAMES_PER_SECOND = 10;

/** How many seconds each shot lasts: whole frames, which together fill the caption's time exactly. */
function timed({ shots, start, end }: Part) {
  const total = shots.reduce((sum, { weight }) => sum + weight, 0);
  const frameAt = (weight: number) => Math.round((weight / total) * (end - start) * FRAMES_PER_SECOND);
  let passed = 0;
  return shots.map(({ picture, weight }) => {
    const first = frameAt(passed);
    passed += weight;
    return { picture, seconds: (frameAt(passed) - first) / FRAMES_PER_SECOND };
  });
}

/** Joins the shots into an MP4 that iOS, Android and browsers all play, and can start before it has loaded. */
export function encode(parts: readonly Part[]): Buffer {
  const folder = mkdtempSync(join(tmpdir(), 'sayleaf-video-'));
  try {
    const list = parts.flatMap(timed).map(({ picture, seconds }, place) => {
      writeFileSync(join(folder, `${place}.png`), picture);
      return `file ${place}.png\nduration ${seconds}`;
    });
    // ffmpeg takes a picture's duration from the start of the next.
    writeFileSync(join(folder, 'list.txt'), [...list, `file ${list.length - 1}.png`].join('\n'));
    // prettier-ignore
    execFileSync('ffmpeg', [
      '-loglevel', 'error', '-f', 'concat', '-i', 'list.txt', '-t', String(parts.at(-1)?.end),
      '-vf', `scale=out_color_matrix=bt709,format=yuv420p,fps=${FRAMES_PER_SECOND}`,
      '-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1',
      '-c:v', 'libx264', '-profile:v', 'main', '-level', '4.0', '-crf', '27', '-threads', '1',
      // The player steps from caption to caption.
      '-force_key_frames', parts.map(({ start }) => start).join(),
      '-movflags', '+faststart', 'video.mp4',
    ], { cwd: folder, stdio: 'inherit' });
    return readFileSync(join(folder, 'video.mp4'));
  } finally {
    rmSync(folder, { recursive: true });
  }
}
