import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { type AssayRequest, assayPhotos, type CommodityId, type Measurements } from './index.ts';
import { renderScene, type Scene, type SceneOptions } from './scenes/index.ts';
import { quantile, sum } from './statistics.ts';

function scene(options: SceneOptions): Promise<Scene> {
  return renderScene({ width: 960, count: 6, ...options });
}

async function measure(
  commodity: CommodityId,
  photos: Uint8Array[],
  rest: Partial<AssayRequest> = {},
): Promise<Measurements> {
  const outcome = await assayPhotos({ commodity, photos: photos.map((bytes) => ({ bytes })), ...rest });
  if (!outcome.usable) throw new Error(`Refused: ${JSON.stringify(outcome.problems)}`);
  return outcome.measurements;
}

function defectPct({ defects }: Measurements): number {
  return sum(defects.map((defect) => defect.pct));
}

let sound: Scene;
let rotten: Scene;

beforeAll(async () => {
  sound = await scene({ commodity: 'orange', seed: 1 });
  rotten = await scene({ commodity: 'orange', seed: 2, defectPct: 15, defectTypes: ['rot'] });
});

describe('measuring', () => {
  test('sound oranges beside the card are counted, sized and left unmarked', async () => {
    const measured = await measure('orange', [sound.jpeg]);
    const sizesMm = sound.truth.pieces.map((piece) => piece.sizeMm);

    expect(measured).toMatchObject({
      itemCount: sizesMm.length,
      sizedCount: sizesMm.length,
      colourStage: 'ripe',
      commodityMismatch: false,
    });
    expect(Math.abs(measured.sizeP10Mm! - quantile(sizesMm, 0.1))).toBeLessThan(2);
    expect(defectPct(measured)).toBeLessThan(0.5);
    expect(measured.colourScore).toBeGreaterThan(90);
  });

  test('rot is measured and named', async () => {
    const measured = await measure('orange', [rotten.jpeg]);

    expect(Math.abs(defectPct(measured) - rotten.truth.defectPct)).toBeLessThan(4);
    expect(measured.defects[0]?.type).toBe('rot');
  });

  test('one small piece beside the card is graded, and the card alone is not', async () => {
    const { jpeg } = await renderScene({ commodity: 'garlic', seed: 7017, count: 1, distanceMm: 650, tiltDeg: 28 });
    const empty = await scene({ commodity: 'garlic', seed: 8, count: 0 });

    expect((await measure('garlic', [jpeg])).itemCount).toBe(1);
    expect(await assayPhotos({ commodity: 'garlic', photos: [{ bytes: empty.jpeg }] })).toEqual({
      usable: false,
      problems: [{ photoIndex: 0, reason: 'no_produce' }],
    });
  });

  test('without a scale there are no millimetres', async () => {
    const { jpeg, truth } = await scene({ commodity: 'potato', seed: 3, card: false });

    expect(await measure('potato', [jpeg])).toMatchObject({
      itemCount: truth.pieces.length,
      sizedCount: 0,
      sizeP10Mm: null,
    });
  });

  test('a marked reference holds whichever way up and however large the photo is', async () => {
    const { jpeg } = await scene({ commodity: 'apple', seed: 4, card: false, count: 3 });
    const large = await sharp(jpeg).rotate(90).resize(2160).jpeg().toBuffer();
    const sizeMm = async (bytes: Uint8Array, lengthPx: number): Promise<number> => {
      const reference = { x1: 50, y1: 50, x2: 50, y2: 50 + lengthPx, mm: 60 };
      return (await measure('apple', [], { photos: [{ bytes, reference }] })).sizeP10Mm ?? Number.NaN;
    };

    expect((await sizeMm(large, 300)) / (await sizeMm(jpeg, 100))).toBeCloseTo(1, 1);
  });

  test('a piece that the frame cuts is counted but not sized', async () => {
    const { jpeg, truth } = await scene({ commodity: 'apple', seed: 5, card: false, count: 3 });
    const columns = [...truth.pieceIds.keys()].filter((at) => truth.pieceIds[at]).map((at) => at % truth.width);
    const width = Math.round(quantile(columns, 0.92));
    const bytes = await sharp(jpeg).extract({ left: 0, top: 0, width, height: truth.height }).toBuffer();
    const reference = { x1: 0, y1: 0, x2: 100, y2: 0, mm: 50 };
    const { itemCount, sizedCount } = await measure('apple', [], { photos: [{ bytes, reference }] });

    expect(itemCount).toBe(truth.pieces.length);
    expect(sizedCount).toBe(itemCount - 1);
  });

  test('black pepper is judged in bulk, and its mould is seen', async () => {
    const clean = await measure('black_pepper', [(await scene({ commodity: 'black_pepper', seed: 6 })).jpeg]);
    const { jpeg } = await scene({ commodity: 'black_pepper', seed: 7, defectPct: 12 });
    const mouldy = await measure('black_pepper', [jpeg]);

    expect(clean).toMatchObject({ itemCount: 0, sizeP10Mm: null, colourStage: null });
    expect(defectPct(clean)).toBeLessThan(1);
    expect(mouldy.defects[0]).toEqual({ type: 'mould', pct: expect.toSatisfy((pct: number) => pct > 4) });
  });

  test('oranges declared as bananas are flagged', async () => {
    expect((await measure('banana', [sound.jpeg])).commodityMismatch).toBe(true);
  });
});

describe('what must not matter', () => {
  test('turning, EXIF, colour profile and JPEG quality move the defect share by a point at most', async () => {
    const original = defectPct(await measure('orange', [rotten.jpeg]));
    const copies = [
      sharp(rotten.jpeg).rotate(90).png(),
      sharp(rotten.jpeg).rotate(270).withMetadata({ orientation: 6 }).webp({ quality: 95 }),
      sharp(rotten.jpeg).withIccProfile('p3').jpeg({ quality: 95 }),
      sharp(rotten.jpeg).jpeg({ quality: 60 }),
    ];

    for (const copy of copies) {
      expect(Math.abs(defectPct(await measure('orange', [await copy.toBuffer()])) - original)).toBeLessThanOrEqual(1);
    }
  });

  test('the order of the photos changes nothing, and each is reported as it finishes', async () => {
    const progress: number[] = [];
    const forwards = await measure('orange', [sound.jpeg, rotten.jpeg], { onProgress: (done) => progress.push(done) });

    expect(await measure('orange', [rotten.jpeg, sound.jpeg])).toEqual(forwards);
    expect(progress).toEqual([1, 2]);
  });
});

test('a marked photo keeps the framing, and is tinted on the rot and not on the sound skin', async () => {
  const { width, height, defects, skin } = rotten.truth;
  const outcome = await assayPhotos({ commodity: 'orange', photos: [{ bytes: rotten.jpeg }] });
  if (!outcome.usable) throw new Error('Refused');
  const before = await sharp(rotten.jpeg).raw().toBuffer();
  const after = await sharp(outcome.markedPhotos[0]).raw().toBuffer({ resolveWithObject: true });
  const tintedShare = (pixels: number[]): number =>
    pixels.filter((at) => after.data[at * 3 + 2]! - before[at * 3 + 2]! > 25).length / pixels.length;

  expect(after.info).toMatchObject({ width, height });
  expect(tintedShare([...defects.keys()].filter((at) => defects[at]))).toBeGreaterThan(0.75);
  expect(tintedShare([...defects.keys()].filter((at) => skin[at] && !defects[at]))).toBeLessThan(0.12);
});

test('every unusable photo is named, with its reason', async () => {
  const plain = sharp({ create: { width: 640, height: 480, channels: 3, background: '#b9a584' } });
  const corners = sound.truth.cardOutline!;
  const [left, top] = [Math.min(...corners.map(({ x }) => x)), Math.min(...corners.map(({ y }) => y))];
  const card = { left: Math.ceil(left), top: Math.ceil(top), width: 120, height: 120 };
  const photos = [
    sound.jpeg,
    await sharp(sound.jpeg).rotate(90).resize(500).jpeg({ quality: 60 }).toBuffer(),
    await sharp(rotten.jpeg).blur(12).toBuffer(),
    await sharp(rotten.jpeg).linear(0.15, 0).toBuffer(),
    await plain.jpeg().toBuffer(),
    await sharp(sound.jpeg).extract(card).toBuffer(),
    rotten.jpeg.subarray(0, rotten.jpeg.length >> 1),
    Buffer.from('not a picture'),
  ];
  const reasons = ['duplicate', 'blurred', 'too_dark', 'no_produce', 'no_produce', 'unreadable', 'unreadable'];

  expect(await assayPhotos({ commodity: 'orange', photos: photos.map((bytes) => ({ bytes })) })).toEqual({
    usable: false,
    problems: reasons.map((reason, index) => ({ photoIndex: index + 1, reason })),
  });
});
