import { CLOSE_SIGNED_OUT, type LiveEvent } from '@horti/core';
import type { WebSocket } from 'ws';
import type { Announcement, Topic } from '../platform/index.ts';

const STATE_EVERY_MS = 100;

/** A reader this far behind is dropped. It reconnects and refetches, which costs us nothing to wait for. */
const MAX_UNSENT_BYTES = 256 * 1024;

/** This node's sockets, by the topics that they hear. */
export class Hub {
  readonly #listeners = new Map<Topic, Set<WebSocket>>();
  /** Lots and requests that sent within the last interval, with the newest state that waits for the next. */
  readonly #cooling = new Map<Topic, LiveEvent | null>();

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
    } else if (this.#cooling.has(topic)) {
      this.#cooling.set(topic, event);
    } else {
      send(sockets, event);
      if (event.type === 'RequestChanged' || topic.startsWith('lot:')) this.#coolDown(topic);
    }
  }

  /** After a gap in announcements, reconnecting is what makes every client refetch. */
  dropEveryone(): void {
    for (const socket of this.#listeners.get('everyone') ?? []) socket.terminate();
  }

  #coolDown(topic: Topic): void {
    this.#cooling.set(topic, null);
    setTimeout(() => {
      const event = this.#cooling.get(topic);
      this.#cooling.delete(topic);
      if (event) this.deliver({ topic, event });
    }, STATE_EVERY_MS);
  }
}

export function send(sockets: Iterable<WebSocket>, event: LiveEvent): void {
  const bytes = Buffer.from(JSON.stringify(event));
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(bytes, { binary: false });
  }
}
