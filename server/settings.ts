import { existsSync } from 'node:fs';

import * as z from 'zod';

const address = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address', abort: true })
  .refine((url) => new URL(url).username === '', 'must not hold a user name or password')
  .optional();

const wholeNumber = (max: number) => {
  const error = `must be a whole number from 0 to ${max}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));
};

export const portSetting = wholeNumber(65_535);

export const databaseSetting = z
  .string({ error: 'is not set' })
  .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/database');

export const engineSettingsSchema = z
  .object({
    CHAT_URL: address,
    CHAT_MODEL: z.string().optional(),
    CHAT_API_KEY: z.string().optional(),
    LIBRETRANSLATE_URL: address,
    LIBRETRANSLATE_API_KEY: z.string().optional(),
    PIPER_URL: address,
    ESPEAK_PATH: z.string().optional(),
  })
  .refine(({ CHAT_URL, CHAT_MODEL }) => !CHAT_URL || CHAT_MODEL, {
    path: ['CHAT_MODEL'],
    error: 'must be set with CHAT_URL',
  })
  .refine(({ CHAT_URL, CHAT_MODEL }) => !CHAT_MODEL || CHAT_URL, {
    path: ['CHAT_URL'],
    error: 'must be set with CHAT_MODEL',
  });
export type EngineSettings = z.infer<typeof engineSettingsSchema>;

export const serverSettingsSchema = engineSettingsSchema.safeExtend({
  DATABASE_URL: databaseSetting,
  PORT: portSetting.default(3000),
  HOST: z.string().optional(),
  TRUST_PROXY: wholeNumber(10).optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

/** The process's variables, over those in a .env file. */
export function environment() {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

/** An empty variable counts as unset. The error names settings and never their values, which may be secret. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  variables: Record<string, string | undefined>,
) {
  const given = Object.entries(variables).filter(([, value]) => value);
  const { success, data, error } = schema.safeParse(Object.fromEntries(given));
  if (!success)
    throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('; '));
  return data;
}
