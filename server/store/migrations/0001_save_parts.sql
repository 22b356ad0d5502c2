CREATE TABLE "save_parts" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"part" integer NOT NULL,
	"json" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "save_parts_account_id_id_part_pk" PRIMARY KEY("account_id","id","part")
);
--> statement-breakpoint
ALTER TABLE "save_parts" ADD CONSTRAINT "save_parts_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;