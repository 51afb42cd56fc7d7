import { lotsApi } from '@horti/core';
import { expect } from '@playwright/test';
import { test } from './support/fixtures.ts';
import { ASSAY_TIMEOUT_MS } from './support/market.ts';
import { lemonPhotos } from './support/samples.ts';
import {
  button,
  chooseFiles,
  errorAt,
  expectPhotos,
  fillListing,
  input,
  pick,
  publish,
  section,
  shown,
} from './support/screens.ts';

const PHOTOS = '4 to 12 photos';
const GRADED = { timeout: ASSAY_TIMEOUT_MS };

test('acceptance 3: a listing moves from draft through assay to ready, and publishing puts it on the market', async ({
  market,
  visit,
}) => {
  const page = await visit('/lots/new', { as: await market.seller() });
  await fillListing(page, 'Through assay');
  await chooseFiles(page, await lemonPhotos(4));
  await expectPhotos(page, 4);
  await button(page, 'Save and grade').click();

  await expect(page.getByRole('listitem', { name: 'Draft: done' })).toBeVisible();
  await expect(page.getByRole('listitem', { name: 'Assaying: now' })).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();
  await expect(page.getByRole('listitem', { name: 'Ready: now' })).toBeVisible(GRADED);
  await expect(section(page, 'Quality report')).toContainText(/Grade [ABC]/);

  const buyer = await visit('/market', { as: await market.newcomer() });
  await buyer.getByRole('searchbox').fill('Through assay');
  await expect(shown(buyer, 'No open lots for this filter.')).toBeVisible();
  await publish(page);
  await buyer.reload();
  await expect(buyer.getByRole('link', { name: /Lemon Through assay/ })).toContainText('R$45.50');
});

test('acceptance 4: three photos are not enough to save', async ({ market, visit }) => {
  const seller = await market.trader('seller');
  const page = await visit('/lots/new', { as: seller });
  await fillListing(page, 'Too few');
  await chooseFiles(page, await lemonPhotos(3, { width: 400 }));
  await expectPhotos(page, 3);
  await button(page, 'Save and grade').click();

  await expect(errorAt(page, PHOTOS)).toHaveText('Add at least 4 photos, one of each side.');
  await expect(errorAt(page, PHOTOS)).toBeInViewport();
  expect((await market.call(seller, lotsApi.listMine, { query: {} })).items).toEqual([]);
});

test('bad input is explained where it is, and nothing typed is lost without a question', async ({ market, visit }) => {
  const page = await visit('/lots/new', { as: await market.seller() });
  const photos = await lemonPhotos(1, { width: 400 });
  await fillListing(page, 'Bad input');
  await chooseFiles(page, [
    { name: 'invoice.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('These words are not a photo.') },
    ...photos,
    ...photos.map((photo) => ({ ...photo, name: 'copy.jpg' })),
  ]);
  await expect(
    page.getByRole('alert').filter({ hasText: 'invoice.jpg is not a JPEG, PNG, WebP or HEIC photo.' }),
  ).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: 'copy.jpg was already added.' })).toBeVisible();
  await expectPhotos(page, 1);

  await input(page, 'Quantity').fill('eighty');
  await input(page, 'Price per box').fill('45.505');
  await button(page, 'Save and grade').click();
  await expect(errorAt(page, 'Quantity')).toHaveText('Type a number, such as 45.50.');
  await expect(errorAt(page, 'Price per box')).toHaveText('This has too many decimal places.');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(input(page, 'Quantity')).toHaveValue('eighty');
  await expect(input(page, 'Variety')).toHaveValue('Bad input');
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await expect(page).toHaveURL('/market');
});

test('an unusable photo is named, and a lot with no scale is graded on its declared size', async ({
  market,
  visit,
}) => {
  const seller = await market.seller();
  const noCard = { card: false };
  const photos = [...(await lemonPhotos(3, noCard)), ...(await lemonPhotos(1, { ...noCard, exposure: 0.004 }))];
  const lot = await market.draftLot({ mode: 'spot', photoKeys: await market.upload(seller, photos, 'lot') });
  const page = await visit(`/lots/${lot.id}`, { as: seller });
  await expect(page.getByRole('alert').filter({ hasText: 'Retake photo 4' })).toContainText('too dark', GRADED);

  await button(page, 'Replace the photos').click();
  await button(page, 'Remove photo 4').click();
  await chooseFiles(page, await lemonPhotos(1, noCard));
  await expectPhotos(page, 4);
  await button(page, 'Save changes').click();

  await expect(section(page, 'What size is this lot?')).toBeVisible(GRADED);
  await pick(page, 'Size class \\(diameter\\)', '58 to 63 mm');
  await button(page, 'Declare and grade again').click();
  await expect(section(page, 'Quality report')).toContainText('Size declared');
  await expect(section(page, 'Quality report')).toContainText('58 mm');
});

test('the camera adds photos, two taps mark a scale, and GPS finds the town', async ({ market, visit }) => {
  const seller = await market.trader('seller');
  const geolocation = { latitude: -21.6, longitude: -48.81 };
  const page = await visit('/lots/new', { as: seller, permissions: ['camera', 'geolocation'], geolocation });
  await pick(page, 'Product', 'Lemon');
  await input(page, 'Variety').fill('Eureka');
  await input(page, 'Quantity').fill('80');
  await input(page, 'Price per box').fill('45.50');

  await button(page, 'Camera').click();
  await button(page, 'Take photo').click();
  await expect(page.getByRole('heading', { name: '1 photo taken' })).toBeVisible();
  await button(page, 'Done').click();
  await expectPhotos(page, 1);
  await chooseFiles(page, await lemonPhotos(3, { width: 400 }));
  await expectPhotos(page, 4);

  await page.getByRole('link', { name: 'Mark a coin or card in a photo' }).click();
  await page.getByRole('radio', { name: 'Photo 2' }).click();
  const photo = page.getByRole('dialog').getByRole('img', { name: 'Photo', exact: true });
  const { width = 0, height = 0 } = (await photo.boundingBox()) ?? {};
  await photo.click({ position: { x: width / 4, y: height / 2 } });
  await photo.click({ position: { x: width / 2, y: height / 2 } });
  await button(page, 'Done').click();

  await button(page, 'Town').click();
  await button(page, 'Use my location').click();
  await expect(button(page, /^Town: Itápolis/)).toBeVisible();
  await button(page, 'Save and grade').click();
  await expect(section(page, 'From photos to market')).toBeVisible();

  const [lot] = (await market.call(seller, lotsApi.listMine, { query: {} })).items;
  const near = (share: number): unknown => expect.closeTo(share, 1);
  expect(lot?.own?.scaleMarks).toEqual([
    { photoKey: lot?.photoKeys[1], x1: near(0.25), y1: near(0.5), x2: near(0.5), y2: near(0.5), mm: 27 },
  ]);
});

test('a refused camera leads to the files, and a refused location to typing the town', async ({ market, visit }) => {
  const page = await visit('/lots/new', { as: await market.seller(), permissions: [] });
  await button(page, 'Camera').click();
  await expect(shown(page, 'The camera is not available')).toBeVisible();
  await chooseFiles(page, await lemonPhotos(1, { width: 400 }), page.getByRole('dialog'));
  await expectPhotos(page, 1);

  await button(page, 'Town').click();
  await button(page, 'Use my location').click();
  await expect(shown(page, 'We could not get your location. Type the town instead.')).toBeVisible();
});

test('a large photo is shrunk before it is sent, and its focal length goes beside it', async ({ market, visit }) => {
  const page = await visit('/lots/new', { as: await market.seller() });
  const [large] = await lemonPhotos(1, { width: 2400, count: 1 });
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (form: FormData) {
      const picture = createImageBitmap(form.get('file') as Blob);
      Object.assign(window, {
        sent: picture.then(({ width }) => ({ width, focalLength: form.get('focalLength35Mm') })),
      });
      send.call(this, form);
    };
  });
  await chooseFiles(page, large ? [large] : []);
  await expectPhotos(page, 1);

  expect(await page.evaluate('window.sent')).toEqual({ width: 2016, focalLength: expect.stringMatching(/^\d\d$/) });
});

test('case 1: decimal commas are read as typed, and reopening and saving changes nothing', async ({
  market,
  visit,
}) => {
  const { id } = await market.draftLot({ mode: 'spot', unit: 'kg' });
  const page = await visit(`/lots/${id}/edit`, { as: await market.seller(), locale: 'pt-BR' });
  await input(page, 'Preço por kg').fill('3,7');
  await input(page, 'Quantidade').fill('1,250');
  await expect(section(page, 'Quantidade e preço')).toContainText('1,25 kg × R$ 3,70 = R$ 4,63');
  await input(page, 'Quantidade').fill('1.250,5');
  await expect(section(page, 'Quantidade e preço')).toContainText('1.250,5 kg × R$ 3,70 = R$ 4.626,85');
  await button(page, 'Salvar alterações').click();

  await button(page, 'Editar').click();
  await expect(input(page, 'Quantidade')).toHaveValue('1250,5');
  await expect(input(page, 'Preço por kg')).toHaveValue('3,70');
  await button(page, 'Salvar alterações').click();
  await expect(page).toHaveURL(`/lots/${id}`);
  expect(await market.lot(id)).toMatchObject({ quantity: '1250.5', pricePerUnit: '3.70' });
});
