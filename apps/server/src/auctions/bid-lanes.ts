import { setImmediate } from 'node:timers/promises';
import { type BidReceipt, type Refusal, refuse } from '@horti/core';
import { type Exchange, type Intent, onceEach } from '../platform/index.ts';
import { type BidOrder, placeBids } from './place-bids.ts';

const LANE_COUNT = 2;
const MAX_BATCH = 250;
const MAX_WAITING = 10_000;

interface WaitingBid extends BidOrder {
  intent: Intent;
  answer: PromiseWithResolvers<BidReceipt | Refusal>;
}

/**
 * Bids that arrive while a commit is under way wait, and then share the next one. A lot always takes the same lane,
 * so its bids keep their order of arrival, and each is answered only after its commit.
 */
export class BidLanes {
  readonly #exchange: Exchange;
  /** A lane is in the map for as long as it is committing. */
  readonly #waiting = new Map<number, WaitingBid[]>();

  constructor(exchange: Exchange) {
    this.#exchange = exchange;
  }

  async submit(order: BidOrder, intent: Intent): Promise<BidReceipt | Refusal> {
    const lane = Number.parseInt(order.lotId.slice(0, 4), 16) % LANE_COUNT;
    const bid = { ...order, intent, answer: Promise.withResolvers<BidReceipt | Refusal>() };
    const queue = this.#waiting.get(lane);
    if (queue && queue.length >= MAX_WAITING) return refuse('busy');

    if (queue) queue.push(bid);
    else void this.#drain(lane, [bid]);
    return bid.answer.promise;
  }

  async #drain(lane: number, queue: WaitingBid[]): Promise<void> {
    this.#waiting.set(lane, queue);
    // Bids come in bunches, and the first must not take a commit to itself.
    await setImmediate();
    while (queue.length > 0) await this.#commit(queue.splice(0, MAX_BATCH));
    this.#waiting.delete(lane);
  }

  async #commit(batch: WaitingBid[]): Promise<void> {
    try {
      const answers = await this.#exchange.transact((tx) => onceEach(tx, batch, (fresh) => placeBids(tx, fresh)));
      for (const [index, answer] of answers.entries()) batch[index]?.answer.resolve(answer);
    } catch (error) {
      // One bid's fault must not fail its neighbours, so a failed batch is tried again one bid at a time.
      if (batch.length === 1) batch[0]?.answer.reject(error);
      else for (const bid of batch) await this.#commit([bid]);
    }
  }
}
