INSERT INTO "former_accounts" ("id", "mailbox_hash", "suspended_at")
SELECT gen_random_uuid(), "identifier_hash", "suspended_at" FROM "barred_identifiers";
--> statement-breakpoint
-- These copies take their first name from the account, where the server has yet to work it out.
CREATE TEMPORARY VIEW "shown_facts" AS
SELECT "id", "profile" - 'displayName' - 'birthDate' - 'gender' AS "facts" FROM "users";
--> statement-breakpoint
UPDATE "blocks" SET
  "blocked_as_shown" = (SELECT "facts" FROM "shown_facts" WHERE "id" = "blocked_id"),
  "blocker_as_shown" = (SELECT "facts" FROM "shown_facts" WHERE "id" = "blocker_id");
--> statement-breakpoint
-- A removed guest was shown the host, and what the host wrote before "joined_at", the removal.
INSERT INTO "shown_hangs" ("user_id", "hang_id", "heading", "message_seqs")
SELECT removed."user_id", h."id",
  jsonb_build_object('title', h."title", 'airportIata', h."airport_iata",
    'startAt', to_char(h."start_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'utcOffsetMinutes', h."utc_offset_minutes"),
  ARRAY(SELECT m."seq" FROM "hang_messages" m WHERE m."hang_id" = h."id" AND m."kind" = 'text'
    AND m."user_id" = h."host_id" AND m."sent_at" < removed."joined_at")
FROM "hang_members" removed JOIN "hangs" h ON h."id" = removed."hang_id"
WHERE removed."standing" = 'removed' AND NOT h."thread_purged";
--> statement-breakpoint
INSERT INTO "shown_people" ("user_id", "hang_id", "person_id", "person")
SELECT shown."user_id", h."id", host."id", host."facts"
FROM "shown_hangs" shown JOIN "hangs" h ON h."id" = shown."hang_id"
  JOIN "shown_facts" host ON host."id" = h."host_id";
--> statement-breakpoint
DROP VIEW "shown_facts";
