-- Counting a request must not wait for the disk.
ALTER TABLE "rate_limits" SET UNLOGGED;
--> statement-breakpoint
-- Encrypted bytes don't compress.
ALTER TABLE "photos" ALTER COLUMN "sealed" SET STORAGE EXTERNAL;
--> statement-breakpoint
CREATE FUNCTION refuse_staff_log_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'staff_log is append-only';
END $$;
--> statement-breakpoint
CREATE TRIGGER staff_log_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON "staff_log"
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_staff_log_change();
