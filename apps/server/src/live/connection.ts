import { CLOSE_SIGNED_OUT, HEARTBEAT_MS, type LiveCommand, liveCommandSchema, SECOND_MS } from '@horti/core';
import { Mutex } from 'async-mutex';
import type { RawData, WebSocket } from 'ws';
import { findPublishedStates } from '../lots/index.ts';
import { type Exchange, isOperator, type SignedInActor, type Topic } from '../platform/index.ts';
import { findRequestVersions } from '../requests/index.ts';
import { type Hub, send } from './hub.ts';

const AUTHENTICATE_WITHIN_MS = 10 * SECOND_MS;
const MAX_SOCKETS_PER_USER = 20;
const MAX_COMMANDS_PER_HEARTBEAT = 300;
const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_SERVER_FAULT = 1011;

export interface LiveContext {
  exchange: Exchange;
  hub: Hub;
  authenticate(token: string): Promise<SignedInActor | null>;
}

/** Serves one socket. Unpublished lots are announced to their seller alone, so watching a lot needs no check. */
export function serveConnection({ exchange, hub, authenticate }: LiveContext, socket: WebSocket): void {
  const inOrder = new Mutex();
  let ownTopics: Topic[] | null = null;
  let watched = new Set<Topic>();
  let commandCount = 0;
  let answeredPing = true;

  const now = (): string => exchange.clock.now().toISOString();
  const patience = setTimeout(() => socket.close(CLOSE_POLICY_VIOLATION), AUTHENTICATE_WITHIN_MS);
  const heartbeat = setInterval(() => {
    if (!answeredPing) return socket.terminate();
    answeredPing = false;
    commandCount = 0;
    socket.ping();
    // Browsers hide pings from the page, so it gets a heartbeat that it can see.
    send([socket], { type: 'Heartbeat', now: now() });
  }, HEARTBEAT_MS);

  async function admit(token: string): Promise<void> {
    const actor = await authenticate(token);
    if (!actor) return socket.close(CLOSE_SIGNED_OUT);
    if (hub.count(`user:${actor.id}`) >= MAX_SOCKETS_PER_USER) return socket.close(CLOSE_POLICY_VIOLATION);

    clearTimeout(patience);
    ownTopics = [
      'everyone',
      `user:${actor.id}`,
      `session:${actor.sessionId}`,
      ...(isOperator(actor) ? ['operators' as const] : []),
    ];
    for (const topic of ownTopics) hub.join(topic, socket);
    send([socket], { type: 'Connected', now: now() });
  }

  async function watch({ lotIds, requestIds }: { lotIds: string[]; requestIds: string[] }): Promise<void> {
    const before = watched;
    watched = new Set([
      ...lotIds.map((id) => `lot:${id}` as const),
      ...requestIds.map((id) => `request:${id}` as const),
    ]);
    for (const topic of before) hub.leave(topic, socket);
    for (const topic of watched) hub.join(topic, socket);

    // Something may have changed between the client's fetch and this command.
    const lots = await findPublishedStates(
      exchange.db,
      lotIds.filter((id) => !before.has(`lot:${id}`)),
    );
    const requests = await findRequestVersions(
      exchange.db,
      requestIds.filter((id) => !before.has(`request:${id}`)),
    );
    for (const lot of lots) send([socket], { type: 'LotChanged', lot });
    for (const request of requests) send([socket], { type: 'RequestChanged', ...request });
  }

  async function obey(command: LiveCommand): Promise<void> {
    if (socket.readyState !== socket.OPEN) return;
    if (command.type === 'Authenticate' && ownTopics === null) return admit(command.token);
    if (command.type === 'Watch' && ownTopics !== null) return watch(command);
    socket.close(CLOSE_POLICY_VIOLATION);
  }

  socket.on('message', (data) => {
    const command = readCommand(data);
    if (!command || ++commandCount > MAX_COMMANDS_PER_HEARTBEAT) return socket.close(CLOSE_POLICY_VIOLATION);
    inOrder
      .runExclusive(() => obey(command))
      .catch((error: unknown) => {
        exchange.log.error({ err: error }, 'a live command failed');
        socket.close(CLOSE_SERVER_FAULT);
      });
  });
  socket.on('pong', () => {
    answeredPing = true;
  });
  socket.on('close', () => {
    clearTimeout(patience);
    clearInterval(heartbeat);
    // In turn, because a command that is under way may still join a topic.
    void inOrder.runExclusive(() => {
      for (const topic of [...(ownTopics ?? []), ...watched]) hub.leave(topic, socket);
    });
  });
}

function readCommand(data: RawData): LiveCommand | null {
  try {
    return liveCommandSchema.parse(JSON.parse(data.toString()));
  } catch {
    return null;
  }
}
