import type { TestProject } from 'vitest/node';
import { openAt, runSql, urlOfDatabase } from './locations';
import { startPostgres } from './postgres-server';

/** One server for the whole run, with a migrated database that tests copy. */
export default async function setUp(project: TestProject) {
  const server = await startPostgres();
  try {
    await runSql(server.url, 'create database migrated');
    await (await openAt({ databaseUrl: urlOfDatabase(server.url, 'migrated') })).close();
  } catch (error) {
    await server.stop();
    throw error;
  }
  project.provide('postgresUrl', server.url);
  return server.stop;
}
