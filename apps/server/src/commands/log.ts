import { type Logger, pino } from 'pino';
import pretty from 'pino-pretty';
import type { Settings } from '../platform/index.ts';

/** Plain lines for a person in a trial, and JSON for a machine in production. */
export function createLog({ mode, logLevel }: Settings): Logger {
  return mode === 'trial'
    ? pino({ level: logLevel }, pretty({ sync: true, colorize: false, ignore: 'pid,hostname', singleLine: true }))
    : pino({ level: logLevel });
}
