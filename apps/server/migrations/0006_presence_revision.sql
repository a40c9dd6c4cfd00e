ALTER TABLE "users" ADD COLUMN "presence_revision" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
UPDATE users SET visible = false WHERE visible AND NOT visible_by_default AND id NOT IN (SELECT user_id FROM presence);
