// A backup is gzipped JSON lines: a header, the parts of a snapshot, and a line that marks the end.
import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { flushToDisk, writeProblem } from '../db/data-folder';
import type { Db } from '../db/database';
import { schemaVersionOf } from '../db/migrations';
import { readSnapshot, type SnapshotPart } from '../db/snapshot';

const FORMAT = 'crew-meetup-backup';
const FORMAT_VERSION = 1;

const headerLine = z.object({
  format: z.literal(FORMAT),
  version: z.int(),
  schemaVersion: z.int().optional(),
});
const partLine = z.union([
  z.object({
    table: z.string(),
    rows: z.array(z.unknown()).transform((rows) => JSON.stringify(rows)),
  }),
  z.object({ sequence: z.string(), value: z.int() }),
  z.object({ end: z.literal(true) }),
]);

/** JSON allows these two line breaks in a string, but newer versions of readline split at them. */
const onOneLine = (json: string): string =>
  json.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');

/** `file` appears, or is replaced, only once the backup is whole and on the disk. */
export async function writeBackup(
  db: Db,
  file: string,
  leaveOut: readonly string[],
): Promise<void> {
  async function* lines(tx: Db): AsyncGenerator<string> {
    const schemaVersion = await schemaVersionOf(tx);
    yield `${JSON.stringify({ format: FORMAT, version: FORMAT_VERSION, schemaVersion, createdAt: new Date() })}\n`;
    for await (const part of readSnapshot(tx, leaveOut)) {
      yield 'table' in part
        ? `{"table":${JSON.stringify(part.table)},"rows":${onOneLine(part.rows)}}\n`
        : `${JSON.stringify(part)}\n`;
    }
    yield '{"end":true}\n';
  }

  const draft = `${file}.${randomUUID()}.part`;
  try {
    await db.transaction(
      (tx) =>
        pipeline(lines(tx), createGzip(), createWriteStream(draft, { mode: 0o600, flush: true })),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    renameSync(draft, file);
    flushToDisk(dirname(file), 'folder');
  } catch (error) {
    rmSync(draft, { force: true });
    const fault = error as NodeJS.ErrnoException;
    const isFileFault = fault.path ?? fault.code === 'ENOSPC';
    throw isFileFault ? new Error(`Can't write ${file} (${writeProblem(fault)}).`) : error;
  }
}

const damaged = (file: string, cause: string): Error =>
  new Error(`${file} is not a whole crew-meetup backup: ${cause}.`);

/** Each line that isn't blank: the header, then parts. */
async function* linesOf(
  file: string,
): AsyncGenerator<z.output<typeof headerLine | typeof partLine>> {
  const input = createGunzip();
  // A failure on either side reaches the loop below through `input`.
  pipeline(createReadStream(file), input).catch(() => undefined);
  let number = 0;
  try {
    for await (const line of createInterface({ input })) {
      number++;
      if (line.trim()) yield (number === 1 ? headerLine : partLine).parse(JSON.parse(line));
    }
  } catch (error) {
    const { path, code, message } = error as NodeJS.ErrnoException;
    if (path) throw new Error(`Can't read ${file} (${code}).`);
    if (!code) throw damaged(file, `line ${number} is malformed`);
    const isPlain = message === 'incorrect header check';
    throw damaged(file, isPlain ? 'it is not gzipped' : 'it is corrupt or cut short');
  }
}

/** `parts` throws if the file turns out to be cut short or damaged. */
export async function readBackup(
  file: string,
  knownSchemas: number[],
): Promise<{ schemaVersion: number; parts: AsyncIterable<SnapshotPart> }> {
  const lines = linesOf(file);
  const header = headerLine.safeParse((await lines.next()).value).data;
  if (!header) throw damaged(file, 'it has no header');
  const { version, schemaVersion = 0 } = header;
  if (version !== FORMAT_VERSION || !knownSchemas.includes(schemaVersion)) {
    throw new Error(`${file} is from a newer release. Upgrade crew-meetup.`);
  }

  async function* parts(): AsyncGenerator<SnapshotPart> {
    let ended = false;
    for await (const line of lines) {
      if (ended) throw damaged(file, 'something follows its end');
      if ('end' in line) ended = true;
      else if (!('format' in line)) yield line;
    }
    if (!ended) throw damaged(file, 'its end is missing');
  }
  return { schemaVersion, parts: parts() };
}
