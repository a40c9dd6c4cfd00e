import type { HangMove, MessageKind } from '@crew-meetup/shared';
import { sql } from 'drizzle-orm';
import { prepareSql } from '../../db/prepared';
import type { Work } from '../transaction';

/** A line in the thread that nobody wrote. */
export interface ThreadLine {
  hangId: string;
  kind: Exclude<MessageKind, 'text'>;
  /** Who joined or left. As the line's author, they are hidden by a block like any other. */
  userId?: string;
  body?: string;
  move?: HangMove;
}

const insertLines = prepareSql(
  'insert_thread_lines',
  sql`
    with line as (
      select * from json_to_recordset(${sql.placeholder('lines')}::text::json)
        as ("hangId" uuid, kind text, "userId" uuid, body text, move jsonb, position int)
    ), thread as (
      update hangs set last_seq = last_seq + added.count
      from (select "hangId", count(*) from line group by 1) added
      where hangs.id = added."hangId" and hangs.id = any(array(select "hangId" from line))
      returning id, last_seq - added.count as previous_seq
    )
    insert into hang_messages (hang_id, seq, kind, user_id, body, move, sent_at)
    select id, previous_seq + row_number() over (partition by id order by position),
      kind, "userId", coalesce(body, ''), move, ${sql.placeholder('now')}::timestamptz
    from line join thread on id = "hangId"`,
);

/** One statement for the lines of any number of hangs, which must be locked. */
export async function addThreadLines(work: Work, lines: ThreadLine[]): Promise<void> {
  if (lines.length === 0) return;
  const numbered = JSON.stringify(lines.map((line, position) => ({ ...line, position })));
  await insertLines(work.tx, { lines: numbered, now: work.now });
  for (const hangId of new Set(lines.map((line) => line.hangId))) {
    work.emit({ type: 'thread', hangId });
  }
}
