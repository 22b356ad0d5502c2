import * as z from 'zod';

import { text } from '../records/fields';
import { emailSchema } from './auth';

export const MAX_TRAINING_TOPIC = 500;

export const trainingRequestSchema = z.object({
  /** A request that is sent again under the same id replaces the first. */
  id: z.uuid().optional(),
  /** As in 2027-03-15. */
  preferredDate: z.iso.date(),
  topic: text(MAX_TRAINING_TOPIC).trim().min(1, 'required'),
  /** Needed when signed out. Otherwise it defaults to the account's address. */
  contact: emailSchema.optional(),
});
export type TrainingRequestBody = z.infer<typeof trainingRequestSchema>;
