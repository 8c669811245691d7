import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

import { expect, it } from 'vitest';

import withoutBackups from '../plugins/withoutBackups.cjs';

const TEMPLATE_PATH = createRequire(import.meta.url).resolve('expo/template.tgz');
const APP_DELEGATE_PATH = 'package/ios/HelloWorld/AppDelegate.swift';

// Introspection skips source files, so the mod runs here on the template that prebuild uses.
it('excludes the document directory from iOS backups at launch', async () => {
  const contents = execFileSync('tar', ['-xzOf', TEMPLATE_PATH, APP_DELEGATE_PATH]).toString();
  const { appDelegate } = withoutBackups({}).mods.ios;

  const { modResults } = await appDelegate({ modRequest: {}, modResults: { contents } });

  expect(modResults.contents).toContain('isExcludedFromBackup = true');
});
