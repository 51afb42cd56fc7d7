import { expect, test } from 'vitest';
import { Client } from '../testing/client.ts';
import { horti, temporaryFolder } from '../testing/command.ts';

test('the first operator is made by command; a folder has one process, and is free again after a kill', async () => {
  const data = { HORTI_DATA: temporaryFolder() };
  expect(await horti(['operator', 'add', ' Boss@Example.com'], data).ended).toMatchObject({ code: 0, stderr: '' });

  const server = horti(['serve'], data);
  const url = await server.ready();
  const anonymous = new Client(() => url);
  await anonymous.ok('POST', '/api/auth/code', { contact: 'BOSS@example.com' });
  const code = await server.printed(/sign-in code for boss@example\.com: (\d{6})\n/);
  const { token, user } = await anonymous.ok('POST', '/api/auth/session', { contact: 'boss@example.com', code });
  expect(user.roles).toEqual(['operator']);
  const { now } = await new Client(() => url, token).ok('POST', '/api/trial/clock', { seconds: 86_400 });

  expect(await horti(['serve'], data).ended).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Another horti process'),
  });
  expect(await horti(['operator', 'add', 'b@example.com'], data).ended).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('/console/operators'),
  });

  await server.stop('SIGKILL');
  const again = horti(['serve'], data);
  const secondUrl = await again.ready();
  const operator = new Client(() => secondUrl, token);
  expect((await operator.get('/api/lots')).items).toEqual([]);
  expect((await operator.get('/api/trial/accounts')).items).toEqual([]);
  expect((await operator.get('/api/exchange')).now >= now).toBe(true);
  expect(await again.stop()).toMatchObject({ code: 0, stderr: '' });
});

test.each([
  [['serve', '--production'], {}, /DATABASE_URL.*payment provider.*sign-in codes/s],
  [['serve'], { PORT: 'eighty' }, /^PORT: /],
])('horti %j with %j stops and says why', async (args, environment, reason) => {
  expect(await horti(args, { HORTI_DATA: temporaryFolder(), ...environment }).ended).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(reason),
  });
});

test('the demo is a graded market with history, whose sample accounts are one tap away only on this machine', {
  timeout: 600_000,
}, async () => {
  const data = { HORTI_DATA: temporaryFolder() };
  const interrupted = horti(['demo'], data);
  await interrupted.printed(/Graded (4) of/);
  await interrupted.stop('SIGKILL');
  const demo = horti(['demo'], data);
  const url = await demo.ready();
  const { token } = await new Client(() => url).ok('POST', '/api/trial/session', { contact: 'buyer@example.com' });
  const buyer = new Client(() => url, token);

  const { items: lots } = await buyer.get('/api/lots');
  expect(lots.length).toBeGreaterThanOrEqual(12);
  expect(new Set(lots.map(({ photoKeys }) => photoKeys[0])).size).toBe(lots.length);
  expect(new Set(lots.filter(({ commodityId }) => commodityId === 'apple').map(({ mode }) => mode))).toEqual(
    new Set(['spot', 'auction']),
  );
  expect(new Set(lots.map(({ grade }) => grade)).size).toBeGreaterThan(1);
  expect((await buyer.get('/api/trades')).items.map(({ status }) => status)).toEqual([
    'in_transit',
    'settled',
    'settled',
  ]);

  await buyer.ok('POST', '/api/trial/clock', { seconds: 3 * 86_400 });
  const auctionIds = async () => (await buyer.get('/api/lots?mode=auction')).items.map(({ id }) => id);
  await expect
    .poll(auctionIds, { timeout: 180_000 })
    .toHaveLength(lots.filter(({ mode }) => mode === 'auction').length);
  expect((await demo.stop()).stdout).toContain('operator@example.com');

  const lanUrl = await horti(['demo', '--lan'], data).ready();
  expect(
    (await new Client(() => lanUrl).refused('POST', '/api/trial/session', { contact: 'buyer@example.com' })).code,
  ).toBe('not_found');
  expect((await new Client(() => lanUrl, token).get('/api/trades')).items).toHaveLength(3);
});
