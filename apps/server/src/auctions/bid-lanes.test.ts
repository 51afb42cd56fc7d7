import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { approvedTrader, openAuction } from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';
import { BidLanes } from './bid-lanes.ts';

const market = useExchange();

test('waiting bids share one commit in their order of arrival, and one that cannot be stored fails alone', async () => {
  const lot = await openAuction(market, await approvedTrader(market));
  const buyer = { id: (await approvedTrader(market)).id, taxId: null };
  let commits = 0;
  const lanes = new BidLanes({
    transact(work) {
      commits++;
      return market.exchange.transact(work);
    },
  });
  const bidAll = (amounts) =>
    Promise.allSettled(
      amounts.map((amountPerUnit) =>
        lanes.submit(
          { buyer, lotId: lot.id, amountPerUnit },
          { userId: buyer.id, key: amountPerUnit, fingerprint: '' },
        ),
      ),
    );
  const outcomes = (settled) => settled.map(({ value }) => value?.lot?.topBid ?? value?.code ?? 'fault');

  expect(outcomes(await bidAll(['10.00', '11.00', '11.20', '12.00']))).toEqual([
    '10.00',
    '11.00',
    'bid_too_low',
    '12.00',
  ]);
  expect(commits).toBe(1);

  await sql`alter table bids add constraint planted_fault check (cents <> 1500)`.execute(market.db);
  expect(outcomes(await bidAll(['13.00', '14.00', '15.00', '16.00']))).toEqual(['13.00', '14.00', 'fault', '16.00']);
});
