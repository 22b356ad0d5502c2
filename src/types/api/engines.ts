import * as z from 'zod';

import { languageTag, storable, text } from '../records/fields';

/** In characters, for a prompt, a text to translate and a text to speak. */
export const MAX_ENGINE_TEXT = 1000;
export const ENGINE_TIMEOUT_MS = 20_000;

/** Nothing here is stored, so a pasted NUL or half an emoji is no reason to leave someone unheard. */
const message = z
  .string()
  .overwrite((value) => storable(value, ' '))
  .pipe(text(MAX_ENGINE_TEXT).trim().min(1, 'required'));

export const assistRequestSchema = z.object({
  prompt: message,
  /** The language to answer in. A few words are often too few to tell. */
  lang: languageTag.optional(),
});
export type AssistRequest = z.infer<typeof assistRequestSchema>;
export const assistReplySchema = z.object({ suggestions: z.array(z.string()) });

export const translateRequestSchema = z.object({ text: message, from: languageTag, to: languageTag });
export type TranslateRequest = z.infer<typeof translateRequestSchema>;
export const translateReplySchema = z.object({ text: z.string() });

export const ttsRequestSchema = z.object({
  text: message,
  voiceId: z.string().max(300),
  rate: z.number().min(0.5).max(2).default(1),
});
export type TtsRequest = z.input<typeof ttsRequestSchema>;

const onlineVoiceSchema = z.object({
  id: z.string(),
  /** One of the app's language tags, with no region. */
  lang: z.string(),
  name: z.string(),
  /** It borrows another language's sounds, or leaves some out. */
  approximate: z.boolean().optional(),
});
export type OnlineVoice = z.infer<typeof onlineVoiceSchema>;
export const voicesReplySchema = z.object({ voices: z.array(onlineVoiceSchema) });
