import * as z from 'zod';

import { mediaTypeOf } from '@/lib/mediaType';
import type { OnlineVoice } from '@/types/api';
import { languageTag } from '@/types/records/fields';

import { refusal } from '../refusal';
import { callEngine, engineFault, engineList } from './call';
import { plainText } from './plainText';
import type { Speech } from './types';

const PREFIX = 'piper:';
const modelsSchema = z.record(z.string(), z.unknown());

/** A model is named like sv_SE-nst-medium. */
function describe(model: string): OnlineVoice[] {
  const [, code, region, rest] = /^([a-z]+)_([A-Z]+)-(.+)$/.exec(model) ?? [];
  const { data: lang } = languageTag.safeParse(code === 'no' ? 'nb' : code);
  return lang ? [{ id: PREFIX + model, lang, name: `Piper ${rest.replace(/[-_]/g, ' ')} (${region})` }] : [];
}

/** Piper's HTTP server, from version 1.5. */
export function piper(url: string): Speech {
  const voices = engineList(async (signal) => {
    const response = await callEngine(url, '/voices', { signal });
    return Object.keys(modelsSchema.parse(await response.json())).flatMap(describe);
  });

  return {
    voices,
    async speak({ text, voiceId, rate }, signal) {
      // Piper answers for an unknown voice with its default one, whatever its language.
      if (!(await voices()).some(({ id }) => id === voiceId)) throw refusal('unsupportedVoice');
      const body = { text: plainText(text), voice: voiceId.slice(PREFIX.length), length_scale: 1 / rate };
      const response = await callEngine(url, '/synthesize', { signal, body });
      const audio = Buffer.from(await response.arrayBuffer());
      if (mediaTypeOf(audio) !== 'audio/wav') throw engineFault('NOT_AUDIO');
      return audio;
    },
  };
}
