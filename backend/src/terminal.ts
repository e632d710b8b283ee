import { name } from '../../package.json';
import { isDatabaseUnavailable, lineAbout } from './db/engine';
import { outboxFolder } from './mailer';
import type { Server } from './server';
import { StartError, type Settings } from './settings';

const SHELL_CHECK_MS = 100;

export async function announce({ url, isSignUpOpen }: Server, settings: Settings): Promise<void> {
  const { publicUrl, dataDir, databaseUrl, smtpUrl, setupCode } = settings;
  const lines = [
    `Lotkeeper is running at ${publicUrl}/app/`,
    publicUrl !== url && `Listening at ${url}`,
    `Database: ${databaseUrl ? 'PostgreSQL' : dataDir}`,
    !smtpUrl && `Mail is not sent, but written to ${outboxFolder(dataDir)}`,
    // Also on loopback, where a sign-up through a tunnel or a proxy needs it.
    (await isSignUpOpen()) && `Sign up to create the organisation. Setup code: ${setupCode}`,
  ];
  console.log(lines.filter(Boolean).join('\n'));
}

/** Resolves when the process is asked to stop. Ctrl-C under npm sends the signal twice, so repeats are ignored. */
export function stopRequested(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
    if (process.env.npm_package_name !== name) return;
    // npm passes SIGTERM only to the shell that runs our script, and Debian's shell dies without passing it on.
    const shell = process.ppid;
    setInterval(() => process.ppid !== shell && resolve(), SHELL_CHECK_MS).unref();
  });
}

/** Runs a command. A fault that its user can mend ends it with one line, and any other with its stack. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  // Whatever is written holds money, password hashes or sign-in links.
  process.umask(0o077);
  try {
    await command();
  } catch (error) {
    const fromOutside = error instanceof Error && ('syscall' in error || 'severity' in error);
    if (!(error instanceof StartError || fromOutside || isDatabaseUnavailable(error))) throw error;
    console.error(lineAbout(error));
    process.exitCode = 1;
  }
}
