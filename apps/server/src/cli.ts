#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { safeMessage } from './commands/log';
import { settingsHelp } from './commands/settings';

// Whatever this program writes is about members.
process.umask(0o077);

const program = new Command('crew-meetup')
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText('afterAll', settingsHelp);

// Each command is loaded on demand, so `serve` holds none of the demo's code.
program
  .command('demo')
  .description('try it on this machine, with invented people; nothing is kept')
  .option('--lan', 'open it to phones on the local network')
  .action(async (options) => (await import('./commands/demo')).demo(options));

program
  .command('serve')
  .description('run the real service')
  .action(async () => (await import('./commands/serve')).serve());

program
  .command('backup')
  .description('copy the database to a file, without badge photos')
  .argument('<file>')
  .action(async (file) => (await import('./commands/backup')).backup(file));

program
  .command('restore')
  .description('load a backup into an empty database of either kind')
  .argument('<file>')
  .option(
    '--new-secret',
    'go on without the old secret; suspensions and blocks of deleted accounts end',
  )
  .action(async (file, options) => (await import('./commands/restore')).restore(file, options));

try {
  await program.parseAsync();
} catch (error) {
  console.error(`crew-meetup: ${safeMessage(error).replace(/\s+/g, ' ')}`);
  process.exit(1);
}
