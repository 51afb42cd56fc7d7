import { resolve } from 'node:path';
import { z } from 'zod';

export interface Settings {
  mode: 'trial' | 'production';
  /** A trial listens on loopback unless it is opened to the local network. */
  isOpenToLan: boolean;
  port: number;
  dataFolder: string;
  databaseUrl: string | null;
  feeBasisPoints: number;
  logLevel: 'debug' | 'info';
  push: { accessToken: string | undefined } | null;
}

/** Apart, so that trying the demo leaves the real exchange empty. */
export const DEFAULT_DATA_FOLDERS = { serve: 'data/exchange', demo: 'data/demo' };

/** A fault in how a command was run. Its message is all that the person needs. */
export class CommandError extends Error {}

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HORTI_DATA: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  HORTI_FEE_BASIS_POINTS: z.coerce.number().int().min(0).max(2000).default(0),
  HORTI_PUSH: z.enum(['off', 'expo']).default('off'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  HORTI_LOG: z.enum(['debug', 'info']).default('info'),
});

export function readSettings(
  environment: NodeJS.ProcessEnv,
  flags: { production?: boolean; lan?: boolean; defaultDataFolder: string },
): Settings {
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!parsed.success) {
    throw new CommandError(parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'));
  }
  const settings: Settings = {
    mode: flags.production ? 'production' : 'trial',
    isOpenToLan: flags.lan ?? false,
    port: parsed.data.PORT,
    dataFolder: resolve(parsed.data.HORTI_DATA ?? flags.defaultDataFolder),
    databaseUrl: parsed.data.DATABASE_URL ?? null,
    feeBasisPoints: parsed.data.HORTI_FEE_BASIS_POINTS,
    push: parsed.data.HORTI_PUSH === 'expo' ? { accessToken: parsed.data.EXPO_ACCESS_TOKEN } : null,
    logLevel: parsed.data.HORTI_LOG,
  };
  if (settings.mode === 'production') refuseStandIns(settings);
  return settings;
}

function refuseStandIns(settings: Settings): never {
  const missing = [
    ...(settings.databaseUrl === null ? ['DATABASE_URL is not set. The embedded database never syncs to disk.'] : []),
    'A payment provider: this release has only the simulated one.',
    "A sender of sign-in codes: this release only writes them to the server's log.",
  ];
  throw new CommandError(
    `Production cannot start on stand-ins. It lacks:\n${missing.map((line) => `  - ${line}`).join('\n')}`,
  );
}
