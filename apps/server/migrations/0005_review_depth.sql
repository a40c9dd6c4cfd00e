CREATE TABLE "airline_notes" (
	"airline_code" text PRIMARY KEY NOT NULL,
	"text" text NOT NULL,
	"staff_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "decisions" (
	"seq" bigint PRIMARY KEY NOT NULL,
	"verification_id" uuid NOT NULL,
	"state" text NOT NULL,
	"reason_code" text,
	"reason" text,
	"note" text,
	"badge_expires" text
);
--> statement-breakpoint
CREATE TABLE "revoked_people" (
	"person_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "verifications" ADD COLUMN "is_renewal" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "verifications" ADD COLUMN "reason_code" text;--> statement-breakpoint
ALTER TABLE "verifications" ADD COLUMN "badge_expires" text;--> statement-breakpoint
ALTER TABLE "verifications" ADD COLUMN "decision_seq" bigint;--> statement-breakpoint
ALTER TABLE "verifications" ADD COLUMN "takes_effect_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "verifications" ADD COLUMN "badge_check_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "verifications" ADD COLUMN "skip_notes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "verifications" ADD COLUMN "staff_reminded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "airline_notes" ADD CONSTRAINT "airline_notes_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_verification_id_verifications_id_fk" FOREIGN KEY ("verification_id") REFERENCES "public"."verifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "decisions_verification_id_index" ON "decisions" USING btree ("verification_id");--> statement-breakpoint
CREATE INDEX "staff_log_by_staff" ON "staff_log" USING btree ("staff_id","seq") WHERE not (action in ('viewed_selfie', 'viewed_badge'));--> statement-breakpoint
CREATE INDEX "verifications_airline_queue" ON "verifications" USING btree ((profile->>'airlineCode'),"seq") WHERE state = 'pending';--> statement-breakpoint
CREATE INDEX "verifications_birth_date" ON "verifications" USING btree ((profile->>'birthDate'));--> statement-breakpoint
CREATE INDEX "verifications_reviewed_at_index" ON "verifications" USING btree ("reviewed_at");--> statement-breakpoint
CREATE INDEX "verifications_takes_effect_at_index" ON "verifications" USING btree ("takes_effect_at") WHERE takes_effect_at is not null;--> statement-breakpoint
CREATE INDEX "verifications_badge_check_at_index" ON "verifications" USING btree ("badge_check_at") WHERE badge_check_at is not null;
--> statement-breakpoint
-- 0.1.0 stored a preset reason as English, on the first line.
UPDATE "verifications"
SET "reason_code" = preset.code, "reason" = nullif(substr("reason", length(preset.title) + 2), '')
FROM (VALUES
  ('unreadable', 'Badge unreadable'),
  ('face_hidden', 'Face or badge missing from the selfie'),
  ('face_mismatch', 'Face doesn’t match the badge'),
  ('profile_mismatch', 'Profile doesn’t match the badge'),
  ('expired', 'Badge expired'),
  ('not_crew', 'Not a crew badge'),
  ('not_original', 'Photo is a copy or edited')
) AS preset (code, title)
WHERE split_part("reason", chr(10), 1) = preset.title;
--> statement-breakpoint
-- It kept the words of each submission's latest decision alone.
INSERT INTO "decisions" ("seq", "verification_id", "state", "reason_code", "reason", "note")
SELECT max(entry."seq"), v."id", v."state", v."reason_code", v."reason", v."note"
FROM "verifications" v
JOIN "staff_log" entry ON entry."subject_id" = v."id" AND entry."action" IN ('approved', 'rejected', 'revoked')
WHERE v."state" IN ('approved', 'rejected')
GROUP BY v."id";
--> statement-breakpoint
UPDATE "verifications" SET "decision_seq" = d."seq" FROM "decisions" d WHERE d."verification_id" = "id";
