import { existsSync } from 'node:fs';
import { join } from 'node:path';

/** The build puts these beside the bundled code. */
const asset = (name: string): string => join(import.meta.dirname, name);

export const migrationsDir = asset('migrations');
export const blankDatabaseFile = asset('blank-database.tgz');

/** Absent when only the server was built. */
export const webRootOf = (build: 'web' | 'demo-web'): string | undefined =>
  existsSync(asset(build)) ? asset(build) : undefined;
