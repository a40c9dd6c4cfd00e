ALTER TABLE "former_accounts" ADD COLUMN "content_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "former_accounts" ADD COLUMN "reportable_until" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "former_accounts_content_ids_index" ON "former_accounts" USING gin ("content_ids");