#!/usr/bin/env node
import { Command } from 'commander';
import path from 'node:path';
import { version } from '../package.json';
import { DRAW_COMMAND, drawSamples } from './commands/samples';
import { serve } from './commands/serve';
import { readConfig } from './config';
import { loadEnvFile } from './env-file';
import { messageOf } from './http-error';
import { openServices } from './services';
import { resetPassword } from './services/admin/password';
import { backUp, databaseIn, restore } from './services/backup';

/** This file runs as dist/server/cli.js, or from backend/src in development. */
const DIST_DIR = path.join(__dirname, __filename.endsWith('.ts') ? '../../dist' : '..');

const program = new Command('door-catalog')
  .description('Serves the shop, its API and its admin page. Settings come from the environment or a .env file.')
  .version(version)
  .hook('preAction', loadEnvFile)
  .action(() => serve(__filename, DIST_DIR));

program
  .command('backup <folder>')
  .description('copy the database, media and secrets into a new folder; the server may be running')
  .action(async (folder: string) => {
    const { dataFolder } = readConfig(process.env);
    await backUp(dataFolder, path.resolve(folder));
    console.log(`Backed up ${dataFolder} to ${path.resolve(folder)}.`);
  });

program
  .command('restore <folder>')
  .description('copy a backup into DATA_DIR, which must be new or empty')
  .option('--allow-missing-media', 'restore the records even if some of their pictures or documents are lost')
  .action(async (folder: string, options: { allowMissingMedia?: true }) => {
    const { dataFolder } = readConfig(process.env);
    await restore(path.resolve(folder), dataFolder, options);
    console.log(`Restored ${path.resolve(folder)} into ${dataFolder}. Phones will load the catalog again.`);
  });

program
  .command('reset-password [password]')
  .description('set the staff password, or generate one, and sign everyone out')
  .action(async (password?: string) => {
    const config = readConfig(process.env);
    // Opening a folder that holds no shop would make a new one.
    console.log(`The shop is ${databaseIn(config.dataFolder)}.`);
    const services = openServices(config);
    await resetPassword(services, password).finally(services.close);
  });

program.command(DRAW_COMMAND, { hidden: true }).action(() => drawSamples(readConfig(process.env)));

program.parseAsync().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exit(1);
});
