import { expect, it } from 'vitest';

import { StabilityDetector } from '../index.ts';

it.each([
  ['within 1 kg for 1.5 s', [400, 401, 399, 400.5], true],
  ['within 1 kg for only 1 s', [400, 400, 400], false],
  ['with one swing', [400, 400, 403, 400], false],
  ['that drift 1 kg at a time', [400, 401, 402, 403], false],
])('decides the stability of samples %s', (_description, weightsKg, isStable) => {
  const detector = new StabilityDetector();

  const results = weightsKg.map((kg, index) => detector.addSample(kg, index * 500));

  expect(results.at(-1)).toBe(isStable);
});
