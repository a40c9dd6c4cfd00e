CREATE TABLE "photo_salts" (
	"verification_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"salt" uuid NOT NULL,
	CONSTRAINT "photo_salts_verification_id_kind_pk" PRIMARY KEY("verification_id","kind")
);
--> statement-breakpoint
ALTER TABLE "photo_salts" ADD CONSTRAINT "photo_salts_photo_fk" FOREIGN KEY ("verification_id","kind") REFERENCES "public"."photos"("verification_id","kind") ON DELETE cascade ON UPDATE cascade;