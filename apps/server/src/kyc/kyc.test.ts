import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import {
  anyPhoto,
  approvedTrader,
  gradedLot,
  kycDetails,
  openAuction,
  openLot,
  submissionOf,
} from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';

const market = useExchange();

async function pending(changes) {
  const user = await market.signIn();
  const details = await kycDetails(user, changes);
  await user.ok('POST', '/api/kyc', details);
  return { user, details, path: `/api/console/kyc/${(await submissionOf(market, user)).id}` };
}

test('trading is refused until approval, which reaches the user live and needs no new token', async () => {
  const seller = await approvedTrader(market);
  const [spot, auction] = [await openLot(market, seller), await openAuction(market, seller)];
  const { user, path } = await pending();
  const draft = await gradedLot(market, user);
  const writes = [
    ['POST', `/api/lots/${spot.id}/buy`, { quantity: '80', pricePerUnit: '45.50' }],
    ['POST', `/api/lots/${auction.id}/bids`, { amountPerUnit: '10.00' }],
    ['POST', `/api/lots/${draft.id}/publish`],
  ];
  for (const write of writes) expect(await user.refused(...write)).toMatchObject({ status: 403, code: 'kyc_required' });

  const socket = await user.connect();
  await market.operator.ok('POST', `${path}/approve`);
  await expect.poll(() => socket.of('Notified')).toMatchObject([{ notification: { kind: 'kyc_approved' } }]);
  for (const write of writes) await user.ok(...write);
});

test('each role trades only as itself, and an operator not at all', async () => {
  const [seller, buyer] = [
    await approvedTrader(market, { roles: ['seller'] }),
    await approvedTrader(market, { roles: ['buyer'] }),
  ];
  const lot = await openLot(market, seller);
  const purchase = ['POST', `/api/lots/${lot.id}/buy`, { quantity: '80', pricePerUnit: '45.50' }];
  expect((await seller.refused(...purchase)).code).toBe('buyer_role_required');
  expect((await market.operator.refused(...purchase)).code).toBe('operators_do_not_trade');
  expect((await buyer.refused('POST', `/api/lots/${(await gradedLot(market, buyer)).id}/publish`)).code).toBe(
    'seller_role_required',
  );
  expect((await market.operator.refused('POST', '/api/kyc', await kycDetails(market.operator))).code).toBe(
    'operators_do_not_trade',
  );
});

test.each([
  ['ho.rta.001/0001-40', 'HORTA001000140'],
  ['001.234.567-97', '00123456797'],
])('case 18: %s is stored as %s', async (taxId, stored) => {
  expect((await (await pending({ taxId })).user.get('/api/me')).taxId).toBe(stored);
});

test('case 18: bad details are refused field by field, in the language asked for', async () => {
  const user = await market.signIn();
  for (const taxId of ['ho.rta.001/0001-41', '777.777.777-77']) {
    const details = await kycDetails(user, {
      taxId,
      name: ' ',
      roles: ['operator'],
      bankAccount: { bank: '001', branch: 'x', account: '1' },
    });
    const { errors } = await user.refused('POST', '/api/kyc', details, { 'accept-language': 'pt-BR,en;q=0.5' });
    expect(errors.map(({ field }) => field)).toEqual([
      'name',
      'taxId',
      'roles.0',
      'bankAccount.branch',
      'bankAccount.account',
    ]);
    expect(errors[1].detail).toBe('CPF ou CNPJ inválido. Confira os dígitos.');
  }
});

test("the ID photo must be the user's own, uploaded as one", async () => {
  const { details: others } = await pending();
  const user = await market.signIn();
  for (const idPhotoKey of [others.idPhotoKey, await user.upload(await anyPhoto())]) {
    expect((await user.refused('POST', '/api/kyc', await kycDetails(user, { idPhotoKey }))).errors[0].code).toBe(
      'photo_required',
    );
  }
});

test('a rejection shows its note and allows a new submission', async () => {
  const { user, details, path } = await pending();
  await market.operator.ok('POST', `${path}/reject`, { note: 'The photo is blurred.' });
  expect(await user.get('/api/me')).toMatchObject({ kycStatus: 'rejected', kycNote: 'The photo is blurred.' });
  expect(await user.notices()).toEqual(['kyc_rejected']);
  expect(await user.ok('POST', '/api/kyc', details)).toMatchObject({ kycStatus: 'pending', kycNote: null });
});

test('an approval covers only the submission that the operator saw', async () => {
  const { user, details, path } = await pending();
  await user.ok('POST', '/api/kyc', { ...details, bankAccount: { bank: '260', branch: '1', account: '11111 1' } });
  expect((await market.operator.refused('POST', `${path}/approve`)).code).toBe('submission_not_pending');

  await market.operator.ok('POST', `/api/console/kyc/${(await submissionOf(market, user)).id}/approve`);
  expect((await user.get('/api/me')).bankAccount.account).toBe('11111-1');
  expect((await user.refused('POST', '/api/kyc', details)).code).toBe('kyc_already_approved');
});

test('one tax id has one approved account, even when two approvals come together', async () => {
  const both = [await pending({ taxId: '529.982.247-25' }), await pending({ taxId: '52998224725' })];
  const answers = await Promise.all(both.map(({ path }) => market.operator.call('POST', `${path}/approve`)));
  expect(answers.map(({ body }) => body.code ?? 'approved').sort()).toEqual(['approved', 'tax_id_in_use']);
});

test('an ID photo is encrypted on disk, shown only to its owner and operators, and each view is logged', async () => {
  const { user, details } = await pending();
  const key = details.idPhotoKey;
  const folder = join(market.exchange.settings.dataFolder, 'media', key.slice(0, 2));
  const files = (await readdir(folder)).filter((name) => name.startsWith(key));
  expect(files).not.toEqual([]);
  for (const name of files) expect((await readFile(join(folder, name))).toString('hex', 0, 3)).not.toBe('ffd8ff');

  expect((await (await approvedTrader(market)).call('GET', `/media/${key}`)).status).toBe(404);
  for (const viewer of [user, market.operator]) {
    const { bytes, headers } = await viewer.call('GET', `/media/${key}`);
    expect([bytes.toString('hex', 0, 3), headers.get('cache-control')]).toEqual(['ffd8ff', 'no-store']);
  }
  const views = await market.db
    .selectFrom('auditLog')
    .select('actorId')
    .where('subjectId', '=', key)
    .orderBy('seq')
    .execute();
  expect(views).toEqual([{ actorId: user.id }, { actorId: market.operator.id }]);
});
