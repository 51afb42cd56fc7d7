import { DAY_MS, type Refusal, refuse, refuseField, SECOND_MS, trialApi } from '@horti/core';
import { isCommodityId } from '../catalogue/index.ts';
import type { LocalProvider } from '../payments/index.ts';
import type { Exchange, Feature } from '../platform/index.ts';
import { listSampleAccounts, signInAsSample } from './one-tap.ts';
import { samplePhotos } from './sample-photos.ts';
import type { TrialClock } from './trial-clock.ts';

/** A sound lot with a few small marks, as most are. */
const SAMPLE_SCENE = { seed: 1, defectPct: 0.6, defectTypes: ['spot', 'scar'] } as const;

const MAX_CLOCK_OFFSET_MS = 20 * 365 * DAY_MS;

export interface StandIns {
  clock: TrialClock;
  provider: LocalProvider;
}

/** The routes that only a trial has. */
export function trial({ clock, provider }: StandIns): Feature {
  return {
    routes(router, exchange) {
      router.handle(trialApi.listAccounts, async ({ http }) => ({
        items: (await listSampleAccounts(exchange, http.request)).map(({ authId, roles }) => ({
          contact: authId,
          roles,
        })),
      }));
      router.handle(trialApi.signInAs, ({ http, body }) => signInAsSample(exchange, http.request, body.contact));
      router.handle(trialApi.samplePhotos, async ({ body: { commodityId: commodity, ripeness } }) =>
        isCommodityId(commodity)
          ? { keys: await samplePhotos(exchange, { ...SAMPLE_SCENE, commodity, ripeness: ripeness ?? undefined }) }
          : refuseField('commodityId', 'unknown_choice'),
      );
      router.handle(trialApi.payPix, ({ actor, params }) => payPix(exchange, provider, actor.id, params.id));
      router.handle(trialApi.advanceClock, ({ body }) => advanceClock(exchange, clock, body.seconds));
    },
  };
}

async function payPix(
  { db }: Exchange,
  provider: LocalProvider,
  buyerId: string,
  paymentId: string,
): Promise<Record<string, never> | Refusal> {
  const payment = await db
    .selectFrom('payments')
    .innerJoin('trades', 'trades.id', 'payments.tradeId')
    .select('payments.id')
    .where((eb) => eb.and({ 'payments.id': paymentId, buyerId, method: 'pix' }))
    .executeTakeFirst();
  if (!payment) return refuse('not_found');
  await provider.receivePix(paymentId);
  await provider.sendNews(paymentId);
  return {};
}

async function advanceClock(
  exchange: Exchange,
  clock: TrialClock,
  seconds: number,
): Promise<{ now: string } | Refusal> {
  if (clock.now().getTime() - Date.now() > MAX_CLOCK_OFFSET_MS) return refuseField('seconds', 'too_large');
  await clock.advance(seconds * SECOND_MS);
  const now = clock.now().toISOString();
  await exchange.transact(async (tx) => tx.announce('everyone', { type: 'ClockMoved', now }));
  return { now };
}
