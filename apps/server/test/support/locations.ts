import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { openDatabase, type DatabaseLocation } from '../../src/db/open';

export const migrationsDir = resolve(import.meta.dirname, '../../migrations');

export const openAt = (location: DatabaseLocation) =>
  openDatabase(location, { migrationsDir, log: pino({ level: 'silent' }) });

export const temporaryFolder = () => mkdtempSync(join(tmpdir(), 'crew-meetup-test-'));

export const urlOfDatabase = (serverUrl: string, name: string) => new URL(name, serverUrl).href;

/** Runs one statement on a connection of its own. */
export async function runSql(url: string, text: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}
