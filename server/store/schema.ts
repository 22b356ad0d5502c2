import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** UTC milliseconds. With more precision a row would compare as newer than its own cursor. */
const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  toDriver: (time) => new Date(time).toISOString(),
  fromDriver: (time) => Date.parse(time),
});

const EPOCH = sql`'epoch'`;

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  recoveryHash: text('recovery_hash').notNull(),
  syncClock: instant('sync_clock').notNull().default(EPOCH),
  syncFloor: instant('sync_floor').notNull().default(EPOCH),
  generation: uuid('generation').notNull().defaultRandom(),
  /** The size of the JSON of all its records, kept here so that no push has to add it up. */
  recordBytes: bigint('record_bytes', { mode: 'number' }).notNull().default(0),
  /** Likewise of its files. */
  mediaBytes: bigint('media_bytes', { mode: 'number' }).notNull().default(0),
  createdAt: instant('created_at')
    .notNull()
    .default(sql`now()`),
});

const owner = () => uuid('account_id').references(() => accounts.id, { onDelete: 'cascade' });

export const tokens = pgTable(
  'tokens',
  {
    hash: text('hash').primaryKey(),
    accountId: owner().notNull(),
    createdAt: instant('created_at')
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index('tokens_by_account').on(table.accountId)],
);

export const invitations = pgTable(
  'invitations',
  {
    id: uuid('id').primaryKey(),
    accountId: owner().notNull(),
    codeHash: text('code_hash').notNull().unique(),
    seesNotes: boolean('sees_notes').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [index('invitations_by_account').on(table.accountId)],
);

export const supporters = pgTable(
  'supporters',
  {
    accountId: owner().notNull(),
    supporterId: uuid('supporter_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** Of the invitation, so that accepting it again after a lost reply succeeds. */
    codeHash: text('code_hash').notNull(),
    seesNotes: boolean('sees_notes').notNull(),
    /** What the supporter calls the account's owner. */
    name: text('name').notNull().default(''),
    lastChangeAt: instant('last_change_at'),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.supporterId] }),
    index('supporters_by_supporter').on(table.supporterId),
  ],
);

export const records = pgTable(
  'records',
  {
    accountId: owner().notNull(),
    key: text('key').notNull(),
    /** Text and not jsonb: it is sent on as it is, and jsonb rejects some strings that JSON allows. */
    json: text('json').notNull(),
    deleted: boolean('deleted').notNull(),
    mediaKeys: text('media_keys').array().notNull(),
    changedAt: instant('changed_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.key] }),
    uniqueIndex('records_by_change').on(table.accountId, table.changedAt),
    index('records_by_media').using('gin', table.mediaKeys).with({ fastupdate: false }),
    index('tombstones_by_age')
      .on(table.changedAt)
      .where(sql`deleted`),
  ],
);

/** The stretches that an account's clock has jumped over. It never gave out a cursor between the two ends. */
export const clockGaps = pgTable(
  'clock_gaps',
  {
    accountId: owner().notNull(),
    startsAt: instant('starts_at').notNull(),
    endsAt: instant('ends_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.endsAt] })],
);

/** The earlier batches of a save that is to be taken whole. */
export const saveParts = pgTable(
  'save_parts',
  {
    accountId: owner().notNull(),
    id: uuid('id').notNull(),
    part: integer('part').notNull(),
    json: text('json').notNull(),
    receivedAt: instant('received_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id, table.part] })],
);

export const media = pgTable(
  'media',
  {
    accountId: owner().notNull(),
    key: text('key').notNull(),
    type: text('type').notNull(),
    bytes: bytea('bytes').notNull(),
    /** When a purge first found that no record needs it. */
    unusedSince: instant('unused_since'),
    /** A supporter has uploaded it for a record that is yet to be saved. */
    fromSupporter: boolean('from_supporter').notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.key] })],
);

/** The columns that rate-limiter-flexible expects, in its order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});

export const trainingRequests = pgTable(
  'bookings',
  {
    id: text('id').primaryKey(),
    accountId: owner(),
    contact: text('contact').notNull(),
    preferredDate: text('preferred_date').notNull(),
    topic: text('topic').notNull(),
    receivedAt: instant('received_at').notNull(),
  },
  (table) => [index('bookings_by_account').on(table.accountId)],
);
