#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../package.json';
import { audit } from './commands/audit';
import { backup } from './commands/backup';
import { demo } from './commands/demo';
import { recover } from './commands/recover';
import { restore } from './commands/restore';
import { start } from './commands/start';
import { runSwitch } from './commands/switch';
import { OperatorError } from './operatorError';
import { Refusal } from './refusal';

const program = new Command(manifest.name)
  .description(`${manifest.description}. Settings are environment variables.`)
  .version(manifest.version)
  .showHelpAfterError();

program
  .command('start')
  .description('run a real installation, on the embedded database or on DATABASE_URL')
  .action(start);
program
  .command('demo')
  .description('run the stand-in: seed data and simulated calls, all in memory')
  .option('--lan', 'listen on the local network and print a QR code for a phone')
  .action(demo);
program
  .command('switch')
  .description('run the phone switch (Kamailio and rtpengine) for a SIP trunk')
  .action(runSwitch);
program
  .command('backup')
  .description('write the database, the recordings and the secret to one archive')
  .argument('<file>', 'the archive to make, such as backup.tar.gz')
  .action(backup);
program
  .command('restore')
  .description('load an archive into an empty database, embedded or PostgreSQL')
  .argument('<file>', 'an archive made by backup')
  .action(restore);
program
  .command('audit')
  .description('check the books: ledger chains, charges, holds, counts and rollups')
  .action(audit);
program
  .command('recover')
  .description("reset an admin's authenticator and print a link that signs them in once")
  .argument('<email>', "the admin's address")
  .action(recover);

try {
  await program.parseAsync();
} catch (error) {
  const isExpected = error instanceof OperatorError || error instanceof Refusal;
  const isFromSystem = error instanceof Error && 'syscall' in error;
  console.error(isExpected || isFromSystem ? error.message : (error as Error).stack);
  process.exit(1);
}
