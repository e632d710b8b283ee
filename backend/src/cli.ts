#!/usr/bin/env node
import { program } from 'commander';
import { version } from '../../package.json';
import { systemClock } from './clock';
import { backUpNow } from './commands/backup';
import { newPasswordLink } from './commands/password-link';
import { repairSite } from './commands/repair';
import { restoreBackup } from './commands/restore';
import { startServer } from './server';
import { readSettings } from './settings';
import { announce, runCommand, stopRequested } from './terminal';

const SETTINGS_HELP = `
Settings, from the environment:
  PORT, HOST    where it listens (4000, 127.0.0.1)
  DATA_DIR      the embedded database, backups/ and outbox/ (your data folder)
  DATABASE_URL  a PostgreSQL 15+ server, in place of the embedded database
  PUBLIC_URL    the address in e-mailed links (http://HOST:PORT)
  SMTP_URL      the mail server; without it, mail is written to outbox/
  MAIL_FROM     the sender of that mail
  TRUST_PROXY   the addresses of your reverse proxies, with commas between them
  LOG_LEVEL     silent, error, warn, info or debug (warn)`;

program
  .name('lotkeeper')
  .description('Serves the Lotkeeper API and app.')
  .version(version)
  .addHelpText('after', SETTINGS_HELP)
  .action(async () => {
    const settings = readSettings(process.env);
    const server = await startServer(settings);
    const stop = stopRequested();
    try {
      await announce(server, settings);
      await stop;
    } finally {
      await server.close();
    }
  });

program
  .command('backup')
  .description('write a backup to DATA_DIR/backups, and print its path')
  .action(async () => console.log(await backUpNow(readSettings(process.env), systemClock)));

program
  .command('restore')
  .description('load a backup into an empty database')
  .argument('<file>', 'the backup')
  .action(async (file: string) => console.log(await restoreBackup(readSettings(process.env), file)));

program
  .command('repair')
  .description('keep a copy of a damaged database, list what is lost, and let it open')
  .action(async () => console.log(await repairSite(readSettings(process.env), systemClock)));

program
  .command('password-link')
  .description('print a link with which a member chooses a new password')
  .argument('<email>', 'the address that they sign in with')
  .action(async (email: string) => console.log(await newPasswordLink(readSettings(process.env), email, systemClock)));

await runCommand(() => program.parseAsync());
