import * as z from 'zod';

import { LETTER_ORDERS } from '../enums';
import { settings } from './fields';

export const SPEAK_AS_TYPED = ['off', 'word', 'sentence'] as const;

export const typingSchema = settings('typing').extend({
  /** Null is the standard layout for touch and the frequency order under scanning. */
  letterOrder: z.enum(LETTER_ORDERS).nullable().default(null),
  speakAsTyped: z.enum(SPEAK_AS_TYPED).default('off'),
  clearAfterSpeaking: z.boolean().default(false),
  suggestSentences: z.boolean().default(true),
  /** Nothing goes to history or is learned. */
  learningPaused: z.boolean().default(false),
});
