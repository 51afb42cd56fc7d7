import { networkInterfaces } from 'node:os';
import withTimeout from 'p-timeout';
import { type RunningServer, startServer } from '../app/index.ts';
import { listOperators } from '../auth/index.ts';
import { FolderInUse } from '../database/index.ts';
import { ONE_TAP_CONTACTS } from '../demo/index.ts';
import { CommandError, DEFAULT_DATA_FOLDERS, readSettings, type Settings } from '../platform/index.ts';
import { createLog } from './log.ts';

/** Work that is cut off is in rows, and resumes at the next start. */
const STOP_WITHIN_MS = 10_000;

export async function serve(command: 'serve' | 'demo', flags: { production?: boolean; lan?: boolean }): Promise<void> {
  const settings = readSettings(process.env, { ...flags, defaultDataFolder: DEFAULT_DATA_FOLDERS[command] });
  const demo =
    command === 'demo'
      ? { onProgress: (done: number, total: number): void => console.log(`Graded ${done} of ${total} sample lots`) }
      : undefined;

  console.log(`Opening ${settings.dataFolder} …`);
  const server = await startServer(settings, createLog(settings), { demo }).catch((error: unknown) =>
    explain(error, settings),
  );
  // Ctrl-C arrives twice under npm: from the terminal, and passed on.
  const stopRequested = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(await greeting(server, command));

  await stopRequested;
  await withTimeout(server.stop(), { milliseconds: STOP_WITHIN_MS, message: false });
  process.exit();
}

function explain(error: unknown, { port }: Settings): never {
  if (error instanceof FolderInUse)
    throw new CommandError(`${error.message} Stop it, or set HORTI_DATA to another folder.`);
  const { code, syscall, message } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') throw new CommandError(`Port ${port} is in use. Stop what is using it, or set PORT.`);
  if (code === 'ECONNREFUSED' || syscall === 'getaddrinfo' || code === '28P01' || code === '3D000') {
    throw new CommandError(`The database at DATABASE_URL cannot be opened: ${message || code}`);
  }
  throw error;
}

async function greeting({ exchange, port }: RunningServer, command: 'serve' | 'demo'): Promise<string> {
  const { mode, isOpenToLan } = exchange.settings;
  const lines = ['', `Horti is ready at http://localhost:${port}`];
  if (isOpenToLan) lines.push(...lanAddresses().map((address) => `On this network:  http://${address}:${port}`));
  if (mode === 'trial') lines.push('', 'Trial: no real money. Sign-in codes appear in this log.');
  if (command === 'demo') {
    lines.push(
      isOpenToLan ? 'Sample accounts:' : 'Sample accounts, one tap away on the sign-in screen:',
      ...ONE_TAP_CONTACTS.map((contact) => `  ${contact}`),
    );
  } else if ((await listOperators(exchange.db)).length === 0) {
    const stop = exchange.settings.databaseUrl === null ? 'Stop the server and run' : 'Run';
    lines.push(`Nobody can be approved until there is an operator. ${stop}: horti operator add CONTACT`);
  }
  return `${lines.join('\n')}\n`;
}

function lanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}
