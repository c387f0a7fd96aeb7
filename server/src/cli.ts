#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../package.json';
import { demo } from './commands/demo';
import { start } from './commands/start';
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

try {
  await program.parseAsync();
} catch (error) {
  const isExpected = error instanceof OperatorError || error instanceof Refusal;
  const isFromSystem = error instanceof Error && 'syscall' in error;
  console.error(isExpected || isFromSystem ? error.message : (error as Error).stack);
  process.exit(1);
}
