import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins.ts';

const MAX_BUNDLE_BYTES = 10_000_000;
const APP_SOURCE_PATH = '/frontend/src/root/App.tsx';
const TEST_CREDENTIALS = [TEST_PASSWORD, ...TEST_LOGINS.map((login) => login.email)];

/** `sourcePaths` come from the bundle's source map, where they start at the repository root. */
export function findBundleViolations(bytecode: Buffer, sourcePaths: readonly string[]): string[] {
  const violations = [
    ...sourcePaths.filter((path) => path.startsWith('/dev/')).map((path) => `includes ${path}`),
    ...TEST_CREDENTIALS.filter((text) => bytecode.includes(text)).map((text) => `contains ${text}`),
  ];
  if (!sourcePaths.includes(APP_SOURCE_PATH)) {
    violations.push(`has no ${APP_SOURCE_PATH} in its source map, so its paths cannot be checked`);
  }
  if (bytecode.length >= MAX_BUNDLE_BYTES) {
    violations.push(`must be under ${MAX_BUNDLE_BYTES} bytes, has ${bytecode.length}`);
  }
  return violations;
}
