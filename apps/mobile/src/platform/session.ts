import { invariant, type Session, sessionSchema, type User } from '@horti/core';
import { createContext, useContext } from 'react';
import { proxy, ref, useSnapshot } from 'valtio';
import { clearPlainStore, secretStore } from './storage';

const STORAGE_KEY = 'session';

const state = proxy<{ session: ReturnType<typeof ref<Session>> | null }>({ session: restore() });
const endListeners = new Set<() => void>();

export function useSession(): Session | null {
  return useSnapshot(state).session;
}

export function currentSession(): Session | null {
  return state.session;
}

/** Handed down from the root, so that a screen keeps its user until it has unmounted. */
export const UserContext = createContext<User | null>(null);

/** For screens behind the sign-in. */
export function useUser(): User {
  const user = useContext(UserContext);
  invariant(user !== null, 'this screen is shown only when signed in');
  return user;
}

export function startSession(session: Session): void {
  secretStore.set(STORAGE_KEY, JSON.stringify(session));
  state.session = ref(session);
}

export function updateUser(user: User): void {
  if (state.session?.user.id === user.id) startSession({ token: state.session.token, user });
}

/** Leaves nothing on the device for its next user. */
export function endSession(): void {
  secretStore.remove(STORAGE_KEY);
  clearPlainStore();
  state.session = null;
  for (const listener of endListeners) listener();
}

/** For a module that holds a user's data in memory. */
export function onSessionEnd(forget: () => void): void {
  endListeners.add(forget);
}

function restore(): ReturnType<typeof ref<Session>> | null {
  try {
    return ref(sessionSchema.parse(JSON.parse(secretStore.get(STORAGE_KEY) ?? '')));
  } catch {
    // Nothing is saved, or an older version saved it. Either way the user signs in again.
    return null;
  }
}
