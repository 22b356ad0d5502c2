import * as z from 'zod';

import { settings, text } from './fields';

export const accessSchema = settings('access').extend({
  holdMs: z.int().min(0).max(2000).default(0),
  repeatGuardMs: z.int().min(0).max(2000).default(0),
  releaseSelect: z.boolean().default(false),
  auditoryPreview: z.boolean().default(false),
  previewVoiceId: text(300).nullable().default(null),
  previewRate: z.number().min(0.5).max(2).default(1.2),
  previewVolume: z.number().min(0.1).max(1).default(0.6),
  scanEnabled: z.boolean().default(false),
});
export type AccessSettings = z.infer<typeof accessSchema>;
