import * as z from 'zod';

import { mediaKey } from '../records/fields';

export const MAX_MEDIA_KEYS = 10_000;

export const mediaParamsSchema = z.object({ key: mediaKey });

export const missingMediaRequestSchema = z.object({ keys: z.array(mediaKey).max(MAX_MEDIA_KEYS) });
export const missingMediaReplySchema = z.object({ missing: z.array(mediaKey) });
