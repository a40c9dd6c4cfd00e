CREATE TABLE "staff_emails" (
	"key" text PRIMARY KEY NOT NULL,
	"next_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "hang_members" ADD COLUMN "read_seq" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "dismissed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "guest_id" uuid;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "hang_title" text;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "moved_from" jsonb;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "area_changed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "send_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "send_attempts" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "hang_messages" ADD COLUMN "move" jsonb;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_guest_id_users_id_fk" FOREIGN KEY ("guest_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notices_guest_id_index" ON "notices" USING btree ("guest_id") WHERE guest_id is not null;--> statement-breakpoint
CREATE INDEX "notices_send_at_index" ON "notices" USING btree ("send_at") WHERE send_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "notices_one_per_unread_thread" ON "notices" USING btree ("hang_id","user_id") WHERE kind = 'messages_unread';
--> statement-breakpoint
-- Phones kept their own read marks until now, so an old thread starts as read.
UPDATE "hang_members" SET "read_seq" = "hangs"."last_seq" FROM "hangs"
  WHERE "hangs"."id" = "hang_id" AND "standing" = 'seated' AND "hangs"."last_seq" > 0;
--> statement-breakpoint
-- A notice that was raised before there were pins isn't pinned now.
UPDATE "notices" SET "dismissed" = true WHERE "read_at" IS NOT NULL;
