import * as z from 'zod';

/** Every reason the server gives for a refusal, with its HTTP status. The app translates the code. */
export const ERROR_STATUS = {
  invalid: 400,
  /** The token is missing, unknown or revoked. */
  signedOut: 401,
  wrongCredentials: 401,
  /** Not a 401: mistyping the current password must not sign anyone out. */
  wrongPassword: 403,
  wrongRecoveryCode: 403,
  /** Unknown, used, withdrawn or too old. */
  wrongInvitation: 403,
  /** The caller does not support that person, or may not see their notes. */
  noAccess: 403,
  notFound: 404,
  ownInvitation: 409,
  emailTaken: 409,
  /** A record of a whole save lost to another edit. */
  editedElsewhere: 409,
  tooLarge: 413,
  /** The account has no room for more media. */
  quotaExceeded: 413,
  recordsFull: 413,
  unsupportedMedia: 415,
  hashMismatch: 422,
  unsupportedVoice: 422,
  unsupportedLanguages: 422,
  rateLimited: 429,
  serverError: 500,
  engineFailed: 502,
  /** The operator has set no engine for this. */
  noEngine: 503,
  /** Too busy, or without its database: worth trying again. */
  unavailable: 503,
  engineTimeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    /** For `invalid`, the fields at fault. */
    fields: z.array(z.string()).optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
