import { cpSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inject } from 'vitest';
import { bytesUnder, MB } from './files.js';
import { createSite } from './site';

/** A site whose DATA_DIR is on a stand-in for a disk, of a size that the test sets. */
export async function createSiteOnSmallDisk() {
  const site = await createSite();
  const mount = join(site.folder, 'mount');
  const dataDir = join(mount, 'data');
  cpSync(inject('embeddedTemplate'), dataDir, { recursive: true });
  Object.assign(site.settings, {
    DATA_DIR: dataDir,
    SMALL_DISK: site.folder,
    NODE_OPTIONS: `--import=${new URL('small-disk-preload.js', import.meta.url)}`,
  });
  function leaveFree(bytes) {
    const sizeFile = join(site.folder, 'size');
    writeFileSync(`${sizeFile}.new`, String(bytesUnder(mount) + bytes));
    renameSync(`${sizeFile}.new`, sizeFile);
  }
  leaveFree(1000 * MB);
  return { ...site, dataDir, leaveFree };
}
