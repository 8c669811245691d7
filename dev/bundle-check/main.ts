import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { findBundleViolations } from './findBundleViolations.ts';

const EXPORT_DIRECTORY = new URL('../../frontend/dist/', import.meta.url);

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['android', 'ios']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function readJson(relativePath: string): Promise<unknown> {
  return JSON.parse(await readFile(new URL(relativePath, EXPORT_DIRECTORY), 'utf8'));
}

const { fileMetadata } = metadataSchema.parse(await readJson('metadata.json'));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const bytecode = await readFile(new URL(bundle, EXPORT_DIRECTORY));
  const { sources } = sourceMapSchema.parse(await readJson(`${bundle}.map`));
  console.log(`${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB, ${sources.length} modules`);
  for (const violation of findBundleViolations(bytecode, sources)) {
    console.error(`The ${platform} bundle ${violation}`);
    process.exitCode = 1;
  }
}
