import { MINUTE_MS } from '@horti/core';
import { expect, test } from 'vitest';
import { approvedTrader } from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';

const market = useExchange();
const tryCode = (contact, code) => market.anonymous.call('POST', '/api/auth/session', { contact, code });
const wrong = (code) => (code === '000000' ? '000001' : '000000');

test.each([
  [
    '+5511987654321',
    ['(11) 98765-4321', '011 98765-4321', '0 21 11 98765-4321', '5511987654321', '\u202a+55 11 98765‑4321\u202c'],
  ],
  ['+5555991234567', ['(55) 99123-4567', '+55 55 99123 4567']],
  ['grower@example.com', ['grower@example.com', '  Grower@EXAMPLE.com ']],
])('every way of writing %s reaches one account', async (normalised, spellings) => {
  const users = [];
  for (const spelling of spellings) users.push((await market.signIn(spelling)).user);
  expect(new Set(users.map(({ id }) => id)).size).toBe(1);
  expect(users[0]).toMatchObject({ authId: normalised, kycStatus: 'none', roles: [] });
});

test.each([
  ['98765-4321', 'not_a_contact'],
  ['a@b', 'not_a_contact'],
  ['two words@example.com', 'not_a_contact'],
  ['+55 11 3230-0606', 'landline'],
  ['', 'required'],
])('"%s" is refused at the field', async (contact, code) => {
  expect((await market.anonymous.refused('POST', '/api/auth/code', { contact })).errors).toMatchObject([
    { field: 'contact', code },
  ]);
});

test('a code works once, and only for its own contact', async () => {
  const code = await market.requestCode('once@example.com');
  expect((await tryCode('other@example.com', code)).status).toBe(401);
  const { body } = await tryCode('once@example.com', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(JSON.parse(atob(body.token.split('.')[1])).uid).toBe(body.user.id);
  expect((await tryCode('once@example.com', code)).body.code).toBe('code_expired');
});

test.each([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 401],
])('a code used after %i ms gets %i', async (ms, status) => {
  const code = await market.requestCode(`late${ms}@example.com`);
  await market.pass(ms);
  expect((await tryCode(`late${ms}@example.com`, code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const contact = `tries${tries}@example.com`;
  const code = await market.requestCode(contact);
  const guesses = await Promise.all(Array.from({ length: tries }, () => tryCode(contact, wrong(code))));
  expect(guesses.map(({ body }) => body.code)).toEqual(Array(tries).fill('wrong_code'));
  expect((await tryCode(contact, code)).status).toBe(status);
});

test('codes are limited by contact, and the limit lifts', async () => {
  const ask = () => market.anonymous.call('POST', '/api/auth/code', { contact: 'eager@example.com' });
  const answers = await Promise.all(Array.from({ length: 32 }, ask));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(30);
  expect((await ask()).headers.get('retry-after')).toBe('600');
  await market.pass(10 * MINUTE_MS);
  expect((await ask()).status).toBe(200);
});

test('signing out revokes one session and its socket, and signing out everywhere the rest', async () => {
  const phone = await market.signIn('devices@example.com');
  const desk = await market.signIn('devices@example.com');
  const tablet = await market.signIn('devices@example.com');
  const socket = await phone.connect();

  await phone.ok('DELETE', '/api/auth/session');
  expect(await socket.closed).toBe(4401);
  expect((await phone.refused('GET', '/api/me')).code).toBe('sign_in_required');
  await desk.ok('DELETE', '/api/auth/sessions');
  expect((await tablet.call('GET', '/api/me')).status).toBe(401);
});

test('a token that we did not sign is refused', async () => {
  const user = await market.signIn();
  const [header, claims] = user.token.split('.');
  for (const token of ['nonsense', `${header}.${claims}.`, `${header}.${claims}.${'A'.repeat(43)}`]) {
    expect((await user.call('GET', '/api/me', undefined, { authorization: `Bearer ${token}` })).status).toBe(401);
  }
});

test('an operator adds another, but never a trader', async () => {
  await market.operator.ok('POST', '/api/console/operators', { contact: 'Second@example.com' });
  expect((await market.signIn('second@example.com')).user.roles).toEqual(['operator']);
  const trader = await approvedTrader(market);
  expect((await market.operator.refused('POST', '/api/console/operators', { contact: trader.user.authId })).code).toBe(
    'trader_cannot_operate',
  );
});
