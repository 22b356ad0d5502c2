import * as z from 'zod';

import { callEngine, engineFault } from './call';
import { assistInstructions, translateInstructions } from './instructions';
import type { Assist, Translate } from './types';

const completionSchema = z.object({
  choices: z
    .array(z.object({ message: z.object({ content: z.string() }), finish_reason: z.string().nullish() }))
    .min(1),
});

const suggestionsSchema = z.object({ suggestions: z.array(z.string().min(1).max(300)).min(1).max(4) });

/** Enough for the longest translation in a script that costs a token a letter. */
const MAX_TOKENS = 2048;
/** llama.cpp turns down a schema with a length much above this. */
const LONGEST_BOUND = 1500;

/** A bound that only a model stuck in a loop reaches, and that stops it early. */
function translationSchema(source: string) {
  const bound = 100 + source.length * 10;
  const translation = z.string().min(1);
  return z.object({ translation: bound <= LONGEST_BOUND ? translation.max(bound) : translation });
}

/** An OpenAI-compatible chat server, such as llama-server or Ollama. */
export function chatEngine(
  url: string,
  model: string,
  apiKey?: string,
): { assist: Assist; translate: Translate } {
  const path = new URL(url).pathname === '/' ? '/v1/chat/completions' : '/chat/completions';

  async function complete<Schema extends z.ZodType>(
    schema: Schema,
    instructions: string,
    text: string,
    signal: AbortSignal,
  ) {
    const { $schema, ...shape } = z.toJSONSchema(schema);
    const body = {
      model,
      stream: false,
      max_tokens: MAX_TOKENS,
      temperature: 0.3,
      // The user's words are a message of their own, and never part of the instructions.
      messages: [
        { role: 'system', content: instructions },
        { role: 'user', content: text },
      ],
      response_format: { type: 'json_schema', json_schema: { name: 'answer', strict: true, schema: shape } },
    };
    const response = await callEngine(url, path, { signal, body, bearer: apiKey });
    const [{ message, finish_reason }] = completionSchema.parse(await response.json()).choices;
    if (finish_reason === 'length') throw engineFault('ANSWER_CUT_SHORT');
    return schema.parse(JSON.parse(message.content));
  }

  return {
    async assist({ prompt, lang }, signal) {
      const { suggestions } = await complete(suggestionsSchema, assistInstructions(lang), prompt, signal);
      const distinct = new Set(suggestions.map((suggestion) => suggestion.trim()).filter(Boolean));
      if (distinct.size === 0) throw engineFault('EMPTY_ANSWER');
      return [...distinct];
    },
    async translate({ text, from, to }, signal) {
      const { translation } = await complete(
        translationSchema(text),
        translateInstructions(from, to),
        text,
        signal,
      );
      if (translation.trim() === '') throw engineFault('EMPTY_ANSWER');
      return translation.trim();
    },
  };
}
