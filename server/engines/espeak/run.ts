import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Over ten minutes of sound. */
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;

/** Runs the program with no shell. Text goes on standard input, where it cannot be taken for an option. */
export async function runEspeak(program: string, options: string[], text = '', signal?: AbortSignal) {
  const running = promisify(execFile)(program, options, {
    encoding: 'buffer',
    maxBuffer: MAX_OUTPUT_BYTES,
    signal,
  });
  // If it exits without reading, its status says why.
  running.child.stdin?.on('error', () => {}).end(text);
  return (await running).stdout;
}
