import { type Refusal, refuse, type Session } from '@horti/core';
import type { FastifyRequest } from 'fastify';
import { openSession, type UserRow } from '../auth/index.ts';
import type { Exchange } from '../platform/index.ts';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Only on this machine. The name is checked too, since a web page can point a name of its own at loopback. */
export async function listSampleAccounts({ db, settings }: Exchange, request: FastifyRequest): Promise<UserRow[]> {
  if (settings.isOpenToLan || !LOOPBACK_NAMES.includes(request.hostname)) return [];
  return db.selectFrom('users').selectAll().where('isSample', '=', true).orderBy('createdAt').execute();
}

export async function signInAsSample(
  exchange: Exchange,
  request: FastifyRequest,
  contact: string,
): Promise<Session | Refusal> {
  const user = (await listSampleAccounts(exchange, request)).find(({ authId }) => authId === contact);
  return user ? exchange.transact((tx) => openSession(tx, exchange.secrets, user)) : refuse('not_found');
}
