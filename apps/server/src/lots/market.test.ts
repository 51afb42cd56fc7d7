import { beforeAll, expect, test } from 'vitest';
import { approvedTrader, gradedLot, openAuction, openLot } from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';

const market = useExchange();
let seller;
let visitor;

beforeAll(async () => {
  seller = await approvedTrader(market);
  visitor = await market.signIn();
  const petrolina = (await seller.get('/api/places?q=petrolina pe')).items[0];
  await openLot(market, seller, { variety: 'Fuji' });
  await openAuction(market, seller, { variety: 'Gala' });
  market.engine.next(() => ({ defects: [{ type: 'scar', pct: 4 }] }));
  await openLot(market, seller, { commodityId: 'lime', unit: 'kg', variety: 'Tahiti', location: petrolina });
  market.engine.next(() => ({ sizeP10Mm: null }));
  await openLot(market, seller, { commodityId: 'tomato', unit: 'kg', variety: 'Débora' });
  await gradedLot(market, seller, { variety: 'Unpublished' });
});

test.each([
  ['', ['Débora', 'Tahiti', 'Gala', 'Fuji']],
  ['commodityId=apple', ['Gala', 'Fuji']],
  ['commodityId=apple&mode=spot', ['Fuji']],
  ['mode=auction&q=', ['Gala']],
  ['mode=&q=', ['Débora', 'Tahiti', 'Gala', 'Fuji']],
  ['grade=B,C', ['Débora', 'Tahiti']],
  ['region=PE', ['Tahiti']],
  ['sizeSource=measured', ['Tahiti', 'Gala', 'Fuji']],
  ['q=MAÇÃS', ['Gala', 'Fuji']],
  ['q=maca fuji', ['Fuji']],
  ['q=apples', ['Gala', 'Fuji']],
  ['q=limões', ['Tahiti']],
  ['q=tomatoes debora', ['Débora']],
  ['q=petrolina', ['Tahiti']],
  ["q=ala' or 1=1 --", []],
  ['commodityId=garlic', []],
])('?%s finds %j', async (query, varieties) => {
  expect((await visitor.get(`/api/lots?${query}`)).items.map(({ variety }) => variety)).toEqual(varieties);
});

test('paging shows each lot once, even when one is published meanwhile', async () => {
  const first = await visitor.get('/api/lots?limit=3');
  await openLot(market, seller, { variety: 'Eva' });
  const second = await visitor.get(`/api/lots?limit=3&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ variety }) => variety)).toEqual(['Débora', 'Tahiti', 'Gala', 'Fuji']);
  expect(second.nextCursor).toBeNull();
});

test('the catalogue has 16 commodities, each with a last grade that needs no size', async () => {
  const { items } = await visitor.get('/api/commodities');
  expect(items).toHaveLength(16);
  for (const { grades } of items) expect(grades.at(-1).minSizeMm).toBe(0);
  expect(items.find(({ id }) => id === 'potato')).toMatchObject({
    name: { pt: 'Batata' },
    units: ['sack_25kg', 'kg', 't'],
  });
});

test('towns are found without accents and always name their state, and a position finds its town', async () => {
  expect((await visitor.get('/api/places?q=sao joaquim')).items[0].label).toBe('São Joaquim, SC');
  expect((await visitor.ok('POST', '/api/places/nearest', { lat: -9.38, lng: -40.51 })).place.label).toBe(
    'Petrolina, PE',
  );
  expect((await visitor.ok('POST', '/api/places/nearest', { lat: 52, lng: 4 })).place).toBeNull();
});
