import { crc32 } from 'node:zlib';
import { renderScene } from '@horti/assay/scenes';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { formWith } from '../testing/client.ts';
import { anyPhoto, approvedTrader, gradedLot, listing, openLot } from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';

const market = useExchange();
let seller;
beforeAll(async () => {
  seller = await approvedTrader(market);
});

/** A PNG whose header claims 30,000 pixels a side. */
async function pixelBomb() {
  const png = await sharp(await anyPhoto())
    .png()
    .toBuffer();
  png.writeUInt32BE(30_000, 16);
  png.writeUInt32BE(30_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test.each([
  ['notes.jpg', 'photo_not_an_image', async () => Buffer.from('80 boxes of apples')],
  ['empty.jpg', 'photo_not_an_image', async () => Buffer.alloc(0)],
  [
    'drawing.jpg',
    'photo_not_an_image',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['maçã cortada.jpg', 'photo_corrupt', async () => (await anyPhoto()).subarray(0, 1500)],
  ['huge.jpg', 'photo_too_large', async () => Buffer.alloc(20 * 1024 * 1024 + 1)],
  ['bomb.png', 'photo_too_large', pixelBomb],
])('%s is refused by name, as %s', async (fileName, code, make) => {
  const problem = await seller.refused('POST', '/media', formWith(await make(), fileName));
  expect(problem).toMatchObject({ code, fileName, detail: expect.stringContaining(fileName) });
});

test('case 19: the bytes decide what a file is, not its name or type', async () => {
  for (const format of ['png', 'webp', 'avif']) {
    const bytes = await sharp(await anyPhoto())
      .toFormat(format)
      .toBuffer();
    const { key } = await seller.ok('POST', '/media', formWith(bytes, 'lado4.jpg'));
    expect((await sharp((await seller.call('GET', `/media/${key}`)).bytes).metadata()).format).toBe('jpeg');
  }
  const brokenHeic = Buffer.concat([Buffer.from('00000018667479706865696300000000', 'hex'), Buffer.from('mif1heic')]);
  expect((await seller.refused('POST', '/media', formWith(brokenHeic, 'lado4.jpg'))).detail).toContain('lado4.jpg');
});

test('a request with no file, or cut short, is refused', async () => {
  const cut = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
  for (const request of [
    [new FormData()],
    [{}],
    [cut, { 'content-type': 'multipart/form-data; boundary=x' }],
    ['a', { 'content-type': 'multipart/form-data' }],
  ]) {
    expect((await seller.refused('POST', '/media', ...request)).code).toBe('photo_missing');
  }
});

test('a photo is served upright and without EXIF, and its lens reaches the assay', async () => {
  const withExif = await sharp(await anyPhoto())
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD2: { FocalLengthIn35mmFilm: '28' },
      IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '28/1 30/1 0/1' },
    })
    .toBuffer();
  const key = await seller.upload(withExif);
  const served = await sharp((await seller.call('GET', `/media/${key}`)).bytes).metadata();
  expect([served.width, served.height, served.exif]).toEqual([120, 160, undefined]);

  const sent = await seller.upload(await anyPhoto(), { focalLength35Mm: '52' });
  const photoKeys = [key, sent, await seller.upload(await anyPhoto()), await seller.upload(await anyPhoto())];
  await gradedLot(market, seller, {
    photoKeys,
    scaleMarks: [{ photoKey: sent, x1: 0.25, y1: 0.5, x2: 0.5, y2: 0.5, mm: 27 }],
  });
  expect(market.engine.requests.at(-1).photos.slice(0, 2)).toMatchObject([
    { focalLength35Mm: 28, reference: undefined },
    { focalLength35Mm: 52, reference: { x1: 40, y1: 60, x2: 80, y2: 60, mm: 27 } },
  ]);
});

test('the same upload twice, even at once, is one photo', async () => {
  const bytes = await anyPhoto();
  const keys = [...(await Promise.all([seller.upload(bytes), seller.upload(bytes)])), await seller.upload(bytes)];
  expect(new Set(keys).size).toBe(1);
});

test("a lot's photos are private until it is published, and never public", async () => {
  const other = await market.signIn();
  const lot = await gradedLot(market, seller);
  const { annotatedKeys } = await seller.get(`/api/reports/${lot.reportId}`);
  const statuses = (viewer) =>
    Promise.all(
      [lot.photoKeys[0], annotatedKeys[0]].map(
        async (key) => (await viewer.call('GET', `/media/${key}?size=thumb`)).status,
      ),
    );

  expect(await statuses(other)).toEqual([404, 404]);
  await seller.ok('POST', `/api/lots/${lot.id}/publish`);
  expect(await statuses(other)).toEqual([200, 200]);
  expect(await statuses(market.anonymous)).toEqual([401, 401]);
});

test("another seller's photo is refused, by key or as a smaller copy, but a similar one of one's own is not", async () => {
  const tray = async (seed) => (await renderScene({ commodity: 'lemon', seed, backdrop: 1, width: 640 })).jpeg;
  const threeMore = (user) => Promise.all([1, 2, 3].map(async () => user.upload(await anyPhoto())));
  const key = await seller.upload(await tray(1));
  await openLot(market, seller, { photoKeys: [key, ...(await threeMore(seller))] });

  const copier = await approvedTrader(market);
  const copy = await sharp((await copier.call('GET', `/media/${key}`)).bytes)
    .resize(400)
    .jpeg({ quality: 60 })
    .toBuffer();
  const own = await threeMore(copier);
  for (const taken of [key, await copier.upload(copy)]) {
    const refusal = await copier.refused(
      'POST',
      '/api/lots',
      await listing(market, copier, { photoKeys: [...own, taken] }),
    );
    expect(refusal).toMatchObject({ code: 'photo_of_another_seller', photoNumber: 4 });
  }
  expect((await gradedLot(market, copier, { photoKeys: [...own, await copier.upload(await tray(2))] })).status).toBe(
    'ready',
  );
});

test("a seller's own earlier photo is allowed, and the report says when it was first used", async () => {
  const firstUsedAt = market.in(0);
  const first = await gradedLot(market, seller);
  await market.pass(60_000);
  const fresh = await Promise.all([1, 2, 3].map(async () => seller.upload(await anyPhoto())));
  const second = await gradedLot(market, seller, { photoKeys: [...fresh, first.photoKeys[0]] });

  expect((await seller.get(`/api/reports/${first.reportId}`)).reusedPhotos).toEqual([]);
  expect((await seller.get(`/api/reports/${second.reportId}`)).reusedPhotos).toEqual([{ photoIndex: 3, firstUsedAt }]);
});
