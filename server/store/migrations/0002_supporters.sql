CREATE TABLE "clock_gaps" (
	"account_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "clock_gaps_account_id_ends_at_pk" PRIMARY KEY("account_id","ends_at")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"sees_notes" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "supporters" (
	"account_id" uuid NOT NULL,
	"supporter_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"sees_notes" boolean NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"last_change_at" timestamp (3) with time zone,
	CONSTRAINT "supporters_account_id_supporter_id_pk" PRIMARY KEY("account_id","supporter_id")
);
--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "from_supporter" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "clock_gaps" ADD CONSTRAINT "clock_gaps_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supporters" ADD CONSTRAINT "supporters_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supporters" ADD CONSTRAINT "supporters_supporter_id_accounts_id_fk" FOREIGN KEY ("supporter_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invitations_by_account" ON "invitations" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "supporters_by_supporter" ON "supporters" USING btree ("supporter_id");