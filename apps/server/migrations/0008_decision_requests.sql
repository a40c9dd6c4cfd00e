ALTER TABLE "decisions" ADD COLUMN "request_id" uuid;--> statement-breakpoint
ALTER TABLE "verifications" DROP COLUMN "staff_reminded";