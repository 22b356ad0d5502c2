import { refusal } from '../../refusal';
import { engineFault } from '../call';
import { plainText } from '../plainText';
import type { Speech } from '../types';
import { runEspeak } from './run';
import { espeakVoices } from './voices';

const WORDS_A_MINUTE = 175;
const WAV_HEADER_BYTES = 44;

/** Writes the real lengths into a header. A program that pipes its audio cannot know them, and claims 2 GB. */
function withTrueLengths(wav: Buffer) {
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(wav.length - WAV_HEADER_BYTES, WAV_HEADER_BYTES - 4);
  return wav;
}

async function installedVoices(program: string) {
  const table = (await runEspeak(program, ['--voices'])).toString();
  const installed = new Set(table.split('\n').map((row) => row.trim().split(/\s+/)[1]));
  return espeakVoices().filter(({ voice }) => installed.has(voice));
}

/** espeak-ng at `path`, or else from PATH. Undefined if no path is given and it is not installed. */
export async function openEspeak(path?: string): Promise<Speech | undefined> {
  const program = path ?? 'espeak-ng';
  const voices = await installedVoices(program).catch(() => []);
  if (voices.length === 0) {
    if (path) throw new Error('ESPEAK_PATH does not name a working espeak-ng');
    return undefined;
  }

  return {
    voices: async () => voices.map(({ listing }) => listing),
    async speak({ text, voiceId, rate }, signal) {
      const chosen = voices.find(({ listing }) => listing.id === voiceId);
      if (!chosen) throw refusal('unsupportedVoice');
      const spelling = await chosen.spell(plainText(text));
      // Silence would pass for speech, and the user would not know that nothing was said.
      if (spelling.trim() === '') throw refusal('unsupportedVoice');
      const speed = String(Math.round(WORDS_A_MINUTE * rate));
      // Without -m, markup is only read aloud.
      const options = ['-b', '1', '-v', chosen.voice, '-s', speed, '--stdin', '--stdout'];
      const wav = await runEspeak(program, options, `${spelling}\n`, signal);
      if (wav.length <= WAV_HEADER_BYTES) throw engineFault('NO_AUDIO');
      return withTrueLengths(wav);
    },
  };
}
