import * as z from 'zod';

import { KEYBOARD_TYPES } from '../enums';
import { languageTag, settings, text } from './fields';

export const SPEECH_RATE = { min: 0.5, max: 2 };

export const profileSchema = settings('profile').extend({
  primaryLang: languageTag.default('en'),
  secondaryLang: languageTag.nullable().default(null),
  /** A preference only: each device keeps its own voices. */
  primaryVoiceId: text(300).nullable().default(null),
  secondaryVoiceId: text(300).nullable().default(null),
  speechRate: z.number().min(SPEECH_RATE.min).max(SPEECH_RATE.max).default(1),
  keyboardType: z.enum(KEYBOARD_TYPES).default('qwerty'),
});
export type Profile = z.infer<typeof profileSchema>;
