import * as core from '@horti/core';
import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { byCard, kycDetails, listing, newTrade, openAuction, openLot, postRequest } from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';

const market = useExchange();
const ROUTES = Object.entries(core).flatMap(([name, routes]) => (name.endsWith('Api') ? Object.values(routes) : []));
let story;

beforeAll(async () => {
  story = await newTrade(market, { minPurchase: '1' });
});

const pathOf = (route, id) => route.path.replace(/:\w+/, id);

test('the OpenAPI document has every declared route, and no other', async () => {
  const { openapi, paths, components } = await market.anonymous.get('/api/openapi.json');
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(openapi).toBe('3.1.0');
  expect(documented.sort()).toEqual(
    ROUTES.map(({ method, path }) => `${method} ${path.replace(/:(\w+)/, '{$1}')}`).sort(),
  );

  const buying = paths['/api/lots/{id}/buy'].post;
  expect(buying.requestBody.content['application/json'].schema.required).toEqual(['quantity', 'pricePerUnit']);
  expect(buying.parameters.map(({ name }) => name).sort()).toEqual(['id', 'idempotency-key']);
  for (const [, name] of JSON.stringify(paths).matchAll(/#\/components\/schemas\/(\w+)/g))
    expect(components.schemas).toHaveProperty(name);
});

test('every route that is not public refuses a stranger, and every console route a trader', async () => {
  for (const route of ROUTES.filter(({ access }) => access !== 'public')) {
    const request = [route.method, pathOf(route, story.lot.id)];
    expect(await market.anonymous.refused(...request), route.path).toMatchObject({
      status: 401,
      code: 'sign_in_required',
    });
    if (route.path.startsWith('/api/console'))
      expect((await story.buyer.refused(...request)).code).toBe('operator_required');
  }
});

test.each([
  ['POST', '/api/auth/code', '{"contact":', {}, 'malformed_request'],
  ['POST', '/api/auth/code', '{"__proto__":{"a":1}}', {}, 'malformed_request'],
  ['POST', '/api/auth/code', 'contact=a', { 'content-type': 'application/x-www-form-urlencoded' }, 'malformed_request'],
  ['POST', '/api/auth/code', '', {}, 'invalid_input'],
  ['POST', '/api/auth/code', `${'['.repeat(30_000)}${']'.repeat(30_000)}`, {}, 'invalid_input'],
  ['POST', '/api/auth/code', JSON.stringify({ contact: 'a'.repeat(70_000) }), {}, 'request_too_large'],
  ['GET', '/api/lots/not-an-id', undefined, { 'accept-language': ';;q=x,*' }, 'not_found'],
  ['GET', '/api/lots/%E0%A4%A', undefined, {}, 'not_found'],
  ['GET', '/api/lots?cursor=99999999999999999999', undefined, {}, 'invalid_input'],
  ['GET', '/api/lots?limit=51&q=a&q=b', undefined, {}, 'invalid_input'],
  ['GET', '/api/lots?q=%00', undefined, {}, 'invalid_input'],
  ['GET', '/api/nothing', undefined, {}, 'not_found'],
  ['GET', '/media/..%2Fsecret', undefined, {}, 'not_found'],
])('odd request %#: %s %s', async (method, path, body, headers, code) => {
  expect((await story.buyer.refused(method, path, body, headers)).code).toBe(code);
});

test('no value in any field of any write gives a 500', async () => {
  const { seller, buyer, lot, trade } = story;
  const newcomer = await market.signIn();
  const auction = await openAuction(market, seller);
  const input = await listing(market, seller, { declaredSizeMm: 60, minPurchase: '1', ripeness: 'ripe' });
  const draft = await seller.ok('POST', '/api/lots', input);
  const request = await postRequest(market, buyer);
  const offered = await openLot(market, seller);
  const mark = { photoKey: input.photoKeys[0], x1: 0, y1: 0, x2: 1, y2: 1, mm: 27 };
  const writes = [
    [market.anonymous, 'POST', '/api/auth/session', { contact: 'a@example.com', code: '123456' }],
    [newcomer, 'POST', '/api/kyc', await kycDetails(newcomer)],
    [seller, 'PUT', `/api/lots/${draft.id}`, { ...input, scaleMarks: [mark] }],
    [
      seller,
      'PUT',
      `/api/lots/${draft.id}`,
      { ...input, mode: 'auction', reservePrice: '1', minIncrement: '1', endsAt: auction.endsAt },
    ],
    [seller, 'POST', `/api/lots/${draft.id}/size`, { declaredSizeMm: 60 }],
    [seller, 'POST', `/api/lots/${auction.id}/price`, { pricePerUnit: '1' }],
    [buyer, 'POST', `/api/lots/${lot.id}/buy`, { quantity: '1', pricePerUnit: '45.50' }],
    [buyer, 'POST', `/api/lots/${auction.id}/bids`, { amountPerUnit: '11', maximumPerUnit: '12' }],
    [buyer, 'POST', `/api/trades/${trade.id}/payments`, byCard(core.TEST_CARDS.declined)],
    [buyer, 'POST', '/api/requests', { ...request, deliveryAddress: 'Dock 2' }],
    [
      seller,
      'POST',
      `/api/requests/${request.id}/offers`,
      { lotId: offered.id, quantity: '1', pricePerUnit: '1', transitHours: 1 },
    ],
    [buyer, 'POST', '/api/searches', { q: 'a', grade: 'A', region: 'SP', commodityId: 'apple' }],
    [buyer, 'POST', '/api/places/nearest', { lat: 0, lng: 0 }],
    [market.operator, 'POST', '/api/console/operators', { contact: 'b@example.com' }],
  ];
  const awkward = [
    null,
    undefined,
    '',
    '\u0000',
    '\ud800',
    '0.001',
    '9999999.99',
    '9'.repeat(40),
    '-1',
    '1e3',
    1e308,
    5e-324,
    -1,
    0.5,
    [],
    {},
    'constructor',
    '2099-12-31T23:59:59.999999-23:59',
    '2027-02-30T00:00:00Z',
  ];
  const leaves = (value, path = []) =>
    value && typeof value === 'object'
      ? Object.keys(value).flatMap((key) => [[...path, key], ...leaves(value[key], [...path, key])])
      : [];
  const withValue = (value, [key, ...rest], leaf) =>
    key === undefined ? leaf : Object.assign(structuredClone(value), { [key]: withValue(value[key], rest, leaf) });
  const target = fc.constantFrom(...writes.flatMap((write) => leaves(write[3]).map((leaf) => ({ write, leaf }))));

  await fc.assert(
    fc.asyncProperty(
      target,
      fc.oneof({ arbitrary: fc.constantFrom(...awkward), weight: 4 }, { arbitrary: fc.jsonValue(), weight: 1 }),
      async ({ write, leaf }, value) => {
        const [user, method, path, body] = write;
        expect((await user.call(method, path, withValue(body, leaf, value))).status).toBeLessThan(500);
      },
    ),
    { seed: 2027, numRuns: 1200 },
  );
  await market.pass();
});
