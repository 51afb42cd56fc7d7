import { expect, test } from 'vitest';
import { listing } from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';

const market = useExchange({ realAssay: true, expectsFaults: true });

test('an assay whose process is killed is retried, and the server carries on', async () => {
  const seller = await market.signIn();
  const { keys: photoKeys } = await seller.ok('POST', '/api/trial/photos', { commodityId: 'apple' });
  const lot = await seller.ok('POST', '/api/lots', await listing(market, seller, { photoKeys }));
  await expect.poll(() => market.exchange.assayEngine.pid, { interval: 5 }).toBeDefined();
  process.kill(market.exchange.assayEngine.pid, 'SIGKILL');
  await market.pass();

  const { status, reportId } = await seller.get(`/api/lots/${lot.id}`);
  expect(status).toBe('ready');
  expect(await seller.get(`/api/reports/${reportId}`)).toMatchObject({
    sizeSource: 'measured',
    usesSamplePhotos: true,
  });
  expect(market.logLines.join()).toContain('The assay process ended (SIGKILL)');
});
