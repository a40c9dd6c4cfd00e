import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const MB = 2 ** 20;

const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

export const bytesUnder = (folder) =>
  filesUnder(folder).reduce((total, file) => total + statSync(file).size, 0);

/** Those of the texts or bytes that any file holds. */
export function foundUnder(folder, traces) {
  const contents = Buffer.concat(filesUnder(folder).map((file) => readFileSync(file)));
  return traces.filter((trace) => contents.includes(trace));
}
