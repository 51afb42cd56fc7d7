import { CLOSE_SIGNED_OUT, type LiveEvent } from '@horti/core';
import type { WebSocket } from 'ws';
import type { Announcement, Topic } from '../platform/index.ts';

const LOT_UPDATE_EVERY_MS = 100;

/** A reader this far behind is dropped. It reconnects and refetches, which costs us nothing to wait for. */
const MAX_UNSENT_BYTES = 256 * 1024;

/** This node's sockets, by the topics that they hear. */
export class Hub {
  readonly #listeners = new Map<Topic, Set<WebSocket>>();
  /** Lots that sent within the last interval, with the newest state that waits for the next. */
  readonly #coolingLots = new Map<Topic, LiveEvent | null>();

  join(topic: Topic, socket: WebSocket): void {
    this.#listeners.set(topic, (this.#listeners.get(topic) ?? new Set()).add(socket));
  }

  leave(topic: Topic, socket: WebSocket): void {
    const sockets = this.#listeners.get(topic);
    if (sockets?.delete(socket) && sockets.size === 0) this.#listeners.delete(topic);
  }

  count(topic: Topic): number {
    return this.#listeners.get(topic)?.size ?? 0;
  }

  deliver({ topic, event }: Announcement): void {
    const sockets = this.#listeners.get(topic);
    if (!sockets) return;

    if (event.type === 'SignedOut') {
      for (const socket of sockets) socket.close(CLOSE_SIGNED_OUT);
    } else if (this.#coolingLots.has(topic)) {
      this.#coolingLots.set(topic, event);
    } else {
      send(sockets, event);
      if (topic.startsWith('lot:')) this.#coolDown(topic);
    }
  }

  /** After a gap in announcements, reconnecting is what makes every client refetch. */
  dropEveryone(): void {
    for (const socket of this.#listeners.get('everyone') ?? []) socket.terminate();
  }

  #coolDown(topic: Topic): void {
    this.#coolingLots.set(topic, null);
    setTimeout(() => {
      const event = this.#coolingLots.get(topic);
      this.#coolingLots.delete(topic);
      if (event) this.deliver({ topic, event });
    }, LOT_UPDATE_EVERY_MS);
  }
}

export function send(sockets: Iterable<WebSocket>, event: LiveEvent): void {
  const bytes = Buffer.from(JSON.stringify(event));
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(bytes, { binary: false });
  }
}
