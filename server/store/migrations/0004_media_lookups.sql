ALTER TABLE "accounts" ADD COLUMN "media_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "records_by_media" ON "records" USING gin ("media_keys") WITH (fastupdate=false);--> statement-breakpoint
UPDATE "accounts" SET "media_bytes" = (SELECT coalesce(sum(octet_length("bytes")), 0) FROM "media" WHERE "account_id" = "accounts"."id");
