import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { renderScene } from '@horti/assay/scenes';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { horti, temporaryFolder } from '../testing/command.ts';

test('each photo gets one line, in order, and an unusable one is a result', async () => {
  const folder = temporaryFolder();
  const lemons = async (options) =>
    (await renderScene({ commodity: 'lemon', seed: 3, ripeness: 'ripe', ...options })).jpeg;
  const photos = {
    sound: await lemons({}),
    scarred: await lemons({ defectPct: 12, defectTypes: ['scar'], card: false }),
    wall: await sharp({ create: { width: 640, height: 480, channels: 3, background: '#b0aca8' } })
      .jpeg()
      .toBuffer(),
    text: Buffer.from('not a photo'),
  };
  const paths = Object.entries(photos).map(([name, bytes]) => {
    writeFileSync(join(folder, `${name}.jpg`), bytes);
    return join(folder, `${name}.jpg`);
  });

  const { code, stdout } = await horti([
    'assay',
    '--commodity',
    'lemon',
    '--each',
    '--json',
    '--out',
    join(folder, 'marked'),
    ...paths,
  ]).ended;
  const [sound, scarred, wall, text] = stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(code).toBe(0);
  expect(sound).toMatchObject({ usable: true, grade: 'A', sizeP10Mm: expect.any(Number) });
  expect(scarred).toMatchObject({ usable: true, sizeP10Mm: null, sizeHistogram: [] });
  expect(scarred.defects.reduce((sum, { pct }) => sum + pct, 0)).toBeGreaterThan(5);
  expect([wall, text]).toMatchObject([
    { usable: false, grade: null },
    { usable: false, reason: 'unreadable' },
  ]);
  expect(readdirSync(join(folder, 'marked'))).toEqual(['scarred.marked.jpg', 'sound.marked.jpg']);
});

test.each([
  [['--commodity', 'durian', 'a.jpg'], 'Unknown commodity "durian"'],
  [['--commodity', 'apple', 'missing.jpg'], 'Cannot read missing.jpg'],
  [['--commodity', 'apple', '--reference', '1,2,3', 'a.jpg'], 'Give five numbers'],
])('horti assay %j says what is wrong', async (args, reason) => {
  expect(await horti(['assay', ...args]).ended).toMatchObject({ code: 1, stderr: expect.stringContaining(reason) });
});
