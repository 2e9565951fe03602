import { readFile } from 'node:fs/promises';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { transcodeToSequential } from './transcode';

/** A gradient under noise of up to `amplitude`, so that blocks range from empty to dense. */
function createNoisyImage(width, height, amplitude) {
  const pixels = Uint8Array.from(
    { length: 3 * width * height },
    (_value, index) => index / (3 * width) + amplitude * Math.abs(Math.sin(index * index)),
  );
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

async function expectSameImage(file) {
  const sequential = await transcodeToSequential(file);
  const [actual, expected] = await Promise.all(
    [sequential, file].map((input) => sharp(input, { autoOrient: true }).raw().toBuffer()),
  );
  expect(actual.equals(expected)).toBe(true);
  expect((await sharp(sequential).metadata()).isProgressive).toBe(false);
}

it('gives the pixels that libjpeg decodes from the progressive file', async () => {
  const parameters = fc.record({
    width: fc.integer({ min: 1, max: 150 }),
    height: fc.integer({ min: 1, max: 150 }),
    amplitude: fc.constantFrom(0, 8, 255),
    colourspace: fc.constantFrom('srgb', 'b-w', 'cmyk'),
    orientation: fc.constantFrom(1, 6),
    quality: fc.constantFrom(5, 80, 100),
    chromaSubsampling: fc.constantFrom('4:2:0', '4:4:4'),
    optimiseScans: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(parameters, async ({ width, height, amplitude, colourspace, orientation, ...options }) =>
      expectSameImage(
        await createNoisyImage(width, height, amplitude)
          .toColourspace(colourspace)
          .withMetadata({ orientation })
          .jpeg({ ...options, progressive: true })
          .toBuffer(),
      ),
    ),
    { seed: 21, numRuns: 100 },
  );
});

it('follows restart markers', async () => {
  // From `cjpeg -progressive -restart 1B -sample 2x1`, since sharp writes no restart markers.
  await expectSameImage(await readFile(new URL('restart-markers.jpg', import.meta.url)));
});

it('resolves to null for a sequential file', async () => {
  expect(await transcodeToSequential(await createNoisyImage(40, 40, 8).jpeg().toBuffer())).toBeNull();
});

it('rejects a file that is truncated at any length', async () => {
  const file = await createNoisyImage(20, 20, 8).jpeg({ progressive: true }).toBuffer();
  for (let length = 2; length < file.length; length++)
    await expect(transcodeToSequential(file.subarray(0, length))).rejects.toThrow();
});
