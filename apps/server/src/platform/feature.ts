import type { Deadline, Exchange, Job } from './exchange.ts';
import type { Router } from './router.ts';

/** What a feature folder adds to the running exchange. */
export interface Feature {
  /** Runs once, before the exchange is ready. */
  start?(exchange: Exchange): Promise<void>;
  routes?(router: Router, exchange: Exchange): void;
  jobs?: Job<never>[];
  deadlines?: Deadline[];
}
