import type { DeviceStore } from './storage-types.ts';

export const plainStore: DeviceStore = {
  get: (key) => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
};

/** A browser has no keychain. */
export const secretStore: DeviceStore = plainStore;

export function clearPlainStore(): void {
  localStorage.clear();
}
