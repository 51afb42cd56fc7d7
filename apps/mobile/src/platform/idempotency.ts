import { getRandomValues } from 'expo-crypto';
import { ApiFailure } from './failure.ts';
import { plainStore } from './storage';

const KEY_BYTES = 16;

/**
 * Runs a committing write under a key that is saved first and kept until the exchange gives a definite answer.
 * Repeating the action after a lost reply or a restart then gets the first answer, and not a second trade.
 */
export async function withSavedKey<T>(url: string, body: unknown, send: (key: string) => Promise<T>): Promise<T> {
  const slot = `idempotency:${url}:${fingerprint(body)}`;
  const key = plainStore.get(slot) ?? newKey();
  plainStore.set(slot, key);
  try {
    const answer = await send(key);
    plainStore.remove(slot);
    return answer;
  } catch (error) {
    if (error instanceof ApiFailure && error.isDefinite) plainStore.remove(slot);
    throw error;
  }
}

/** `randomUUID` is missing from a page served over plain HTTP, as a trial on a local network is. */
function newKey(): string {
  const bytes = getRandomValues(new Uint8Array(KEY_BYTES));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** FNV-1a. Card details are left out, since even a hash of so few digits could be reversed. */
function fingerprint(body: unknown): string {
  const text = JSON.stringify(body ?? null, (name, value) => (name === 'card' ? undefined : value));
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(16);
}
