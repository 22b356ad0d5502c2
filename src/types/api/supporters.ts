import * as z from 'zod';

import { text } from '../records/fields';

export const INVITATION_HOURS = 48;
const MAX_PERSON_NAME = 60;

const time = z.iso.datetime().transform((stamp) => Date.parse(stamp));

export const idParamsSchema = z.object({ id: z.uuid() });

/** What an owner decides. Every supporter may edit phrases and settings. */
export const rightsSchema = z.object({ seesNotes: z.boolean() });
export type Rights = z.infer<typeof rightsSchema>;

const invitationSchema = rightsSchema.extend({ id: z.uuid(), expiresAt: time });
export type Invitation = z.infer<typeof invitationSchema>;

/** The code is given this once, and works once. */
export const newInvitationSchema = invitationSchema.extend({ code: z.string() });
export type NewInvitation = z.infer<typeof newInvitationSchema>;

/** Someone with access to an account, as its owner sees them. `id` is the supporter's own account. */
const supporterSchema = rightsSchema.extend({
  id: z.uuid(),
  email: z.string(),
  lastChangeAt: time.nullable(),
});
export type Supporter = z.infer<typeof supporterSchema>;

export const supportersReplySchema = z.object({
  supporters: z.array(supporterSchema),
  /** Those that can still be accepted. */
  invitations: z.array(invitationSchema),
});

/** An account, as its supporter sees it. `name` is what that supporter calls the person, and may be empty. */
export const personSchema = rightsSchema.extend({ id: z.uuid(), email: z.string(), name: z.string() });
export type Person = z.infer<typeof personSchema>;

export const namePersonRequestSchema = z.object({ name: text(MAX_PERSON_NAME).trim() });
export type NamePersonRequest = z.infer<typeof namePersonRequestSchema>;

export const acceptRequestSchema = z.object({
  /** Case, spaces and hyphens do not count. */
  code: z.string().trim().min(1, 'required').max(100, 'tooLong'),
  name: namePersonRequestSchema.shape.name.default(''),
});
export type AcceptRequest = z.input<typeof acceptRequestSchema>;

export const accountReplySchema = z.object({
  email: z.string(),
  /** False for an account that is used only to support others. */
  hasRecords: z.boolean(),
  people: z.array(personSchema),
});
export type AccountReply = z.infer<typeof accountReplySchema>;
