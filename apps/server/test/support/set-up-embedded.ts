import { rmSync } from 'node:fs';
import type { TestProject } from 'vitest/node';
import { openAt, temporaryFolder } from './locations';

/** Creating a PGlite database takes seconds, so tests copy this one. */
export default async function setUp(project: TestProject) {
  const dataDir = temporaryFolder();
  await (await openAt({ dataDir })).close();
  project.provide('embeddedTemplate', dataDir);
  return () => rmSync(dataDir, { recursive: true });
}
