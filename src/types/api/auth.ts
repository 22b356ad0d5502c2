import * as z from 'zod';

import { text } from '../records/fields';

/** Holds a random name for one run of the app, so that devices on one network each get a share of the server. */
export const DEVICE_HEADER = 'Sayleaf-Device';

const PASSWORD_LENGTH = { min: 8, max: 200 };

/** Keyboards add capitals and a trailing space by themselves, so neither counts. */
export const emailSchema = text(254)
  .trim()
  .toLowerCase()
  .normalize()
  .pipe(z.email({ pattern: /^[^\s@\p{Cc}]+@[^\s@.\p{Cc}]+(\.[^\s@.\p{Cc}]+)+$/u, error: 'badEmail' }));

const password = z.string().min(1, 'required').max(PASSWORD_LENGTH.max, 'tooLong');
const newPassword = z.string().min(PASSWORD_LENGTH.min, 'tooShort').max(PASSWORD_LENGTH.max, 'tooLong');

export const registerRequestSchema = z.object({ email: emailSchema, password: newPassword });
export const loginRequestSchema = z.object({ email: emailSchema, password });
export type Credentials = z.infer<typeof loginRequestSchema>;

export const changePasswordRequestSchema = z.object({ password, newPassword });
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const recoverRequestSchema = z.object({
  email: emailSchema,
  /** Case, spaces and hyphens do not count. */
  recoveryCode: z.string().trim().min(1, 'required').max(100, 'tooLong'),
  newPassword,
});
export type RecoverRequest = z.infer<typeof recoverRequestSchema>;

export const changeEmailRequestSchema = z.object({ newEmail: emailSchema, password });
export type ChangeEmailRequest = z.infer<typeof changeEmailRequestSchema>;

/** For deleting the account, and for replacing its recovery code. */
export const passwordRequestSchema = z.object({ password });
export type PasswordRequest = z.infer<typeof passwordRequestSchema>;

export const signInReplySchema = z.object({ token: z.string(), accountId: z.uuid(), email: z.string() });
export type SignInReply = z.infer<typeof signInReplySchema>;

/** Answers sign-up and recovery. The code is given this once, and works once. */
export const recoveryCodeReplySchema = signInReplySchema.extend({ recoveryCode: z.string() });
export type RecoveryCodeReply = z.infer<typeof recoveryCodeReplySchema>;

export const newCodeReplySchema = recoveryCodeReplySchema.pick({ recoveryCode: true });
