// Loaded before the command. Writes under SMALL_DISK/mount fail as on a full disk once its files
// take up the number of bytes in SMALL_DISK/size.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { bytesUnder } from './files.js';

const mount = join(process.env.SMALL_DISK, 'mount');
const diskSize = () => Number(fs.readFileSync(join(process.env.SMALL_DISK, 'size'), 'utf8'));
const { openSync, writeSync, ftruncateSync } = fs;
const isOnDisk = new Map();
/** It misses deletions, so it is measured again before anything is refused. */
let usedAtMost = bytesUnder(mount);

function grow(descriptor, newLength) {
  if (!isOnDisk.get(descriptor)) return;
  const growth = newLength - fs.fstatSync(descriptor).size;
  if (growth <= 0) return;
  if (usedAtMost + growth > diskSize()) usedAtMost = bytesUnder(mount);
  if (usedAtMost + growth > diskSize()) {
    throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
  }
  usedAtMost += growth;
}

fs.openSync = (path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  isOnDisk.set(descriptor, String(path).startsWith(mount));
  return descriptor;
};
fs.writeSync = (descriptor, ...rest) => {
  const [bytes, , length = bytes.length, position] = rest;
  grow(descriptor, (position ?? fs.fstatSync(descriptor).size) + length);
  return writeSync(descriptor, ...rest);
};
fs.ftruncateSync = (descriptor, length) => {
  grow(descriptor, length);
  ftruncateSync(descriptor, length);
};
fs.statfsSync = () => ({ bsize: 1, bavail: Math.max(0, diskSize() - bytesUnder(mount)) });
syncBuiltinESMExports();
