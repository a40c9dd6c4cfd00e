CREATE TABLE "shown_writings" (
	"user_id" uuid NOT NULL,
	"writing_id" uuid NOT NULL,
	"reportable_until" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shown_writings_user_id_writing_id_pk" PRIMARY KEY("user_id","writing_id")
);
--> statement-breakpoint
ALTER TABLE "shown_writings" ADD CONSTRAINT "shown_writings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "shown_writings_reportable_until_index" ON "shown_writings" USING btree ("reportable_until");--> statement-breakpoint
CREATE INDEX "users_without_first_name" ON "users" USING btree ("id") WHERE not (profile ? 'firstName');--> statement-breakpoint
CREATE INDEX "verifications_without_first_name" ON "verifications" USING btree ("id") WHERE not (profile ? 'firstName');