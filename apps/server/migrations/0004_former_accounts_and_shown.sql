CREATE TABLE "former_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"mailbox_hash" text NOT NULL,
	"person_hashes" text[] DEFAULT '{}' NOT NULL,
	"successor_id" uuid,
	"suspended_at" timestamp (3) with time zone,
	"suspension_reason" text
);
--> statement-breakpoint
CREATE TABLE "shown_hangs" (
	"user_id" uuid NOT NULL,
	"hang_id" uuid NOT NULL,
	"heading" jsonb NOT NULL,
	"message_seqs" integer[] NOT NULL,
	CONSTRAINT "shown_hangs_user_id_hang_id_pk" PRIMARY KEY("user_id","hang_id")
);
--> statement-breakpoint
CREATE TABLE "shown_people" (
	"user_id" uuid NOT NULL,
	"hang_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"person" jsonb NOT NULL,
	CONSTRAINT "shown_people_user_id_hang_id_person_id_pk" PRIMARY KEY("user_id","hang_id","person_id")
);
--> statement-breakpoint
ALTER TABLE "blocks" DROP CONSTRAINT "blocks_blocked_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "reports" DROP CONSTRAINT "reports_reporter_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "reports" DROP CONSTRAINT "reports_author_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "blocked_as_shown" jsonb;--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "blocker_as_shown" jsonb;--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "copy_of" uuid;--> statement-breakpoint
ALTER TABLE "former_accounts" ADD CONSTRAINT "former_accounts_successor_id_users_id_fk" FOREIGN KEY ("successor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shown_hangs" ADD CONSTRAINT "shown_hangs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shown_hangs" ADD CONSTRAINT "shown_hangs_hang_id_hangs_id_fk" FOREIGN KEY ("hang_id") REFERENCES "public"."hangs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shown_people" ADD CONSTRAINT "shown_people_person_id_users_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shown_people" ADD CONSTRAINT "shown_people_shown_hang_fk" FOREIGN KEY ("user_id","hang_id") REFERENCES "public"."shown_hangs"("user_id","hang_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "former_accounts_mailbox_hash_index" ON "former_accounts" USING btree ("mailbox_hash");--> statement-breakpoint
CREATE INDEX "former_accounts_successor_id_index" ON "former_accounts" USING btree ("successor_id");--> statement-breakpoint
CREATE INDEX "former_accounts_person_hashes_index" ON "former_accounts" USING gin ("person_hashes");--> statement-breakpoint
CREATE INDEX "shown_people_person_id_index" ON "shown_people" USING btree ("person_id");
--> statement-breakpoint
-- The inbox that an address delivers to: +tags and Gmail's dots aside. A phone number is its own.
CREATE FUNCTION mailbox_of(identifier text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE WHEN identifier ~ '@(gmail|googlemail)\.com$'
    THEN replace(substring(identifier FROM '^[^+@]*'), '.', '') || '@gmail.com'
    ELSE regexp_replace(identifier, '^([^+@]+)\+[^@]*@', '\1@') END
$$;
--> statement-breakpoint
CREATE INDEX "users_mailbox" ON "users" (mailbox_of("identifier"));
--> statement-breakpoint
-- The planner's samples would keep addresses after their accounts are deleted.
ALTER INDEX "users_mailbox" ALTER COLUMN 1 SET STATISTICS 0;
