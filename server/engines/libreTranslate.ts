import * as z from 'zod';

import type { LanguageTag } from '@/types/enums';

import { refusal } from '../refusal';
import { callEngine, engineList } from './call';
import type { Translate } from './types';

const languagesSchema = z.array(z.object({ code: z.string(), targets: z.array(z.string()) }));
const translationSchema = z.object({ translatedText: z.string().trim().min(1) });

const OTHER_CODES: Partial<Record<LanguageTag, string>> = { zh: 'zh-Hans', pt: 'pt-BR' };
const means = (code: string, tag: LanguageTag) => code === tag || code === OTHER_CODES[tag];

export function libreTranslate(url: string, apiKey?: string): Translate {
  const languages = engineList(async (signal) => {
    const response = await callEngine(url, '/languages', { signal });
    return languagesSchema.parse(await response.json());
  });

  return async ({ text, from, to }, signal) => {
    const source = (await languages()).find(({ code }) => means(code, from));
    const target = source?.targets.find((code) => means(code, to));
    if (!source || !target) throw refusal('unsupportedLanguages');

    const body = { q: text, source: source.code, target, format: 'text', api_key: apiKey };
    const response = await callEngine(url, '/translate', { signal, body });
    return translationSchema.parse(await response.json()).translatedText;
  };
}
