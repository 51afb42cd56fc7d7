import type { LiveEvent } from '@horti/core';
import type { Logger } from 'pino';
import type { Db } from '../database/index.ts';
import type { AssayEngine, Clock, CodeSender, MediaStore, PaymentProvider, PushSender } from './outside.ts';
import type { Secrets } from './secrets.ts';
import type { Settings } from './settings.ts';

/** What a use case may use. One that fits in a single transaction takes a `Tx` instead. */
export interface Exchange {
  settings: Settings;
  secrets: Secrets;
  log: Logger;
  db: Db;
  clock: Clock;
  codeSender: CodeSender;
  mediaStore: MediaStore;
  assayEngine: AssayEngine;
  paymentProvider: PaymentProvider;
  /** Null unless the operator has turned push on. */
  pushSender: PushSender | null;
  transact<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  /** Hears what any node announces. `onGap` says that some announcements may have been missed. */
  listen(onAnnouncement: (announcement: Announcement) => void, onGap: () => void): Promise<void>;
}

/** One transaction. Its jobs and announcements go out only if it commits. Lock order: user, lot, trade, request. */
export interface Tx {
  db: Db;
  settings: Settings;
  /** Read it after taking locks: a deadline may have passed while waiting for them. */
  now(): Date;
  enqueue<Data extends object>(queue: Queue<Data>, data: Data): Promise<void>;
  announce(topic: Topic, event: Announcement['event']): void;
}

export type Topic =
  `user:${string}` | `session:${string}` | `lot:${string}` | `request:${string}` | 'operators' | 'everyone';

export interface Announcement {
  topic: Topic;
  event: LiveEvent | { type: 'SignedOut' };
}

/** A feature can declare a queue and leave its job to another that builds on it. */
export interface Queue<Data extends object> {
  name: string;
  run?(exchange: Exchange, data: Data): Promise<void>;
}

/** Work to do soon. It is retried if it throws, so it must be safe to run twice. */
export interface Job<Data extends object> extends Queue<Data> {
  concurrency: number;
  run(exchange: Exchange, data: Data): Promise<void>;
}

/** Something that happens at a time kept in a row. `fire` checks the row again, so it may run late or twice. */
export interface Deadline {
  name: string;
  findDue(exchange: Exchange, limit: number): Promise<{ id: string }[]>;
  fire(exchange: Exchange, id: string): Promise<void>;
}
