import { randomUUID } from 'node:crypto';
import { cpSync, rmSync } from 'node:fs';
import { inject } from 'vitest';
import type { Database } from '../../src/db/database';
import type { DatabaseLocation } from '../../src/db/open';
import { openAt, runSql, temporaryFolder, urlOfDatabase } from './locations';

export type Engine = 'embedded' | 'postgres';

declare module 'vitest' {
  interface ProvidedContext {
    engine: Engine;
    embeddedTemplate: string;
    postgresUrl: string;
  }
}

function copyEmbedded() {
  const dataDir = temporaryFolder();
  cpSync(inject('embeddedTemplate'), dataDir, { recursive: true });
  return { location: { dataDir }, remove: () => rmSync(dataDir, { recursive: true, force: true }) };
}

async function copyPostgres() {
  const server = inject('postgresUrl');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(server, `create database ${name} template migrated`);
  return {
    location: { databaseUrl: urlOfDatabase(server, name) },
    remove: () => runSql(server, `drop database if exists ${name} with (force)`),
  };
}

/** A fresh, migrated database. `drop` first closes whatever `open` gave that is still open. */
export async function createTestDatabase(on: Engine = inject('engine')) {
  const { location, remove } = on === 'embedded' ? copyEmbedded() : await copyPostgres();
  const opened: Database[] = [];
  return {
    location: location as DatabaseLocation,
    async open() {
      const database = await openAt(location);
      opened.push(database);
      return database;
    },
    async drop() {
      await Promise.all(opened.map((database) => database.close()));
      await remove();
    },
  };
}
