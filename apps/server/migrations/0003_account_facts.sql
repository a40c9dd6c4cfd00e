ALTER TABLE "users" ADD COLUMN "rules_accepted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "suspension_reason" text;--> statement-breakpoint
CREATE INDEX "users_birth_date" ON "users" USING btree ((profile ->> 'birthDate'));