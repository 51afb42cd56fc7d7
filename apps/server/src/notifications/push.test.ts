import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { MINUTE_MS } from '@horti/core';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { gradedLot } from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';

const GONE = { status: 'error', message: 'not registered', details: { error: 'DeviceNotRegistered' } };
const expo = { sent: [], failures: 0 };

/** A stand-in for Expo's service, after its SDK's types. A token's name says what becomes of its pushes. */
const standIn = createServer(async (request, response) => {
  const bytes = await buffer(request);
  const body = JSON.parse(request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes);
  if (request.headers.authorization !== 'Bearer sample-token' || expo.failures-- > 0)
    return response.writeHead(503).end();
  if (request.url.endsWith('/getReceipts')) {
    return response.end(
      JSON.stringify({
        data: Object.fromEntries(body.ids.map((id) => [id, id.includes('goneLater') ? GONE : { status: 'ok' }])),
      }),
    );
  }
  expo.sent.push(...body);
  return response.end(
    JSON.stringify({
      data: body.map(({ to }) => (to.includes('goneNow') ? GONE : { status: 'ok', id: `ticket-${to}` })),
    }),
  );
}).listen(0, '127.0.0.1');
await once(standIn, 'listening');
process.env.EXPO_BASE_URL = `http://127.0.0.1:${standIn.address().port}`;
afterAll(() => standIn.close());
beforeEach(() => Object.assign(expo, { sent: [], failures: 0 }));

const market = useExchange({
  environment: { HORTI_PUSH: 'expo', EXPO_ACCESS_TOKEN: 'sample-token' },
  expectsFaults: true,
});

async function device(contact, name, locale = 'en') {
  const user = await market.signIn(contact);
  expect(await user.ok('PUT', '/api/push/device', { token: `ExponentPushToken[${name}]`, locale })).toEqual({
    isPushOn: true,
  });
  return user;
}
const reached = () =>
  expo.sent
    .splice(0)
    .map(({ to }) => /\[(.*)\]/.exec(to)[1])
    .sort();

test("each of a user's phones gets one push, in its own language, even after Expo fails once", async () => {
  const user = await device('two@example.com', 'a', 'pt');
  await device('two@example.com', 'b', 'en');
  expo.failures = 1;
  const lot = await gradedLot(market, user);
  expect(expo.sent.sort((a, b) => a.to.localeCompare(b.to))).toMatchObject([
    {
      title: 'Laudo pronto',
      body: expect.stringContaining('Maçã Gala'),
      data: { subject: { type: 'lot', id: lot.id } },
    },
    { title: 'Quality report ready' },
  ]);
});

test('a dead token is dropped, whether its ticket or its receipt says so', async () => {
  const user = await device('dead@example.com', 'alive');
  for (const name of ['goneNow', 'goneLater']) await device('dead@example.com', name);
  await gradedLot(market, user);
  expect(reached()).toEqual(['alive', 'goneLater', 'goneNow']);
  await gradedLot(market, user);
  expect(reached()).toEqual(['alive', 'goneLater']);
  await market.pass(15 * MINUTE_MS);
  await gradedLot(market, user);
  expect(reached()).toEqual(['alive']);
});

test('a phone that signs out, or passes to another user, gets no more', async () => {
  await (await device('left@example.com', 'signedOut')).ok('DELETE', '/api/auth/session');
  const user = await device('left@example.com', 'shared');
  await device('next@example.com', 'shared');
  await gradedLot(market, user);
  expect(reached()).toEqual([]);
});
