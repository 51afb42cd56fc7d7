import type { Logger } from 'pino';
import type { CodeSender } from '../platform/index.ts';

/** A trial's sender. Scripts read this exact line. */
export function logCodeSender(log: Logger): CodeSender {
  return {
    async send(contact, code) {
      log.info(`sign-in code for ${contact}: ${code}`);
    },
  };
}
