import * as z from 'zod';

import { KEYBOARD_TYPES } from '../enums';
import { languageTag, settings, text } from './fields';

export const SPEECH_RATE = { min: 0.5, max: 2 };
export const SPEECH_PITCH = { min: 0.5, max: 1.5 };
export const SPEECH_VOLUME = { min: 0.2, max: 1 };

const within = ({ min, max }: typeof SPEECH_RATE) => z.number().min(min).max(max);

export const profileSchema = settings('profile').extend({
  primaryLang: languageTag.default('en'),
  secondaryLang: languageTag.nullable().default(null),
  /** A preference only: each device keeps its own voices. */
  primaryVoiceId: text(300).nullable().default(null),
  secondaryVoiceId: text(300).nullable().default(null),
  /** The primary language's, and that of any other with none in `languageRates`. */
  speechRate: within(SPEECH_RATE).default(1),
  languageRates: z.partialRecord(languageTag, within(SPEECH_RATE)).default({}),
  speechPitch: within(SPEECH_PITCH).default(1),
  /** A share of the device's volume. */
  speechVolume: within(SPEECH_VOLUME).default(1),
  keyboardType: z.enum(KEYBOARD_TYPES).default('qwerty'),
});
export type Profile = z.infer<typeof profileSchema>;
