// Must stay first: it loads the entry point, which installs the polyfills.
import { launchApp } from './launchApp';

import { authorTable, conflictTable, SYNCED_TABLES } from '@aboio/domain/sync';
import { act, screen } from '@testing-library/react-native';
import { partition } from 'es-toolkit';
import { openDatabaseAsync } from 'expo-sqlite';

import { QueryErrorView } from '@/components/ui';
import { Skeleton } from '@/components/ui/states/Skeleton';
import { ReportScreen } from '@/features/reports/screens/ReportScreen';
import { listContributions } from '@/registry/feature';
import { FEATURES } from '@/root/features';
import { TEST_START_TIME } from '@dev/testing/testFarm';

import { getScreenParams } from './screenParams';
import { seedPhone, signInAsOwner } from './seededPhone';

// A library that the launch or a screen evaluates before its first use fails the tests.
function mockLazyLibrary(libraryName) {
  throw new Error(`${libraryName} must be imported on first use`);
}
jest.mock('@xmldom/xmldom', () => mockLazyLibrary('@xmldom/xmldom'));
jest.mock('xlsx', () => mockLazyLibrary('xlsx'));

/** A screen mounts further queries as each one resolves. */
const RENDER_PASS_COUNT = 6;
const RENDER_PASS_MS = 100;

const SCREENS = listContributions(FEATURES, 'screens');
const [SIGNED_OUT_SCREENS, SIGNED_IN_SCREENS] = partition(
  SCREENS,
  ({ scope }) => scope === 'signedOut',
);

let context, screenParams;

beforeAll(async () => {
  // React records a stack trace for each element, at a depth that Jest raises to 100.
  Error.stackTraceLimit = 5;
  jest.useFakeTimers({ now: new Date(TEST_START_TIME) });
  context = await seedPhone();
  screenParams = await getScreenParams(context);
});

function countMounted(component) {
  return screen.UNSAFE_queryAllByType(component).length;
}

/** A phone refuses a string outside `Text`, and the test renderer accepts it. */
function listStringsOutsideText() {
  return screen
    .UNSAFE_queryAllByType('View')
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

async function expectToLoad(component, route) {
  const logError = jest.spyOn(console, 'error').mockClear();

  launchApp(route);
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(RENDER_PASS_MS));
  }

  expect(logError.mock.calls).toEqual([]);
  expect(listStringsOutsideText()).toEqual([]);
  expect(countMounted(component)).toBe(1);
  expect(countMounted(Skeleton)).toBe(0);
  expect(countMounted(QueryErrorView)).toBe(0);
}

it('has route parameters for every registered screen', () => {
  expect(Object.keys(screenParams).sort()).toEqual(SCREENS.map(({ name }) => name).sort());
});

it('has a describer for every table that a phone writes', () => {
  const describedTables = listContributions(FEATURES, 'tableDescribers').map(({ table }) => table);

  const otherTables = SYNCED_TABLES.filter((table) => !describedTables.includes(table));

  expect(otherTables.map((table) => table.name)).toEqual([authorTable.name, conflictTable.name]);
});

describe('signed out', () => {
  it.each(SIGNED_OUT_SCREENS)('loads the $name screen', ({ name, component }) =>
    expectToLoad(component, { name, params: screenParams[name] }),
  );
});

describe('signed in', () => {
  beforeAll(() => signInAsOwner(context));

  it.each(listContributions(FEATURES, 'tabs'))('loads the $name tab', ({ name, component }) =>
    expectToLoad(component, { name: 'Tabs', params: { screen: name } }),
  );

  it.each(SIGNED_IN_SCREENS)('loads the $name screen', ({ name, component }) =>
    expectToLoad(component, { name, params: screenParams[name] }),
  );

  it.each(listContributions(FEATURES, 'reports'))('loads the $id report', ({ id }) =>
    expectToLoad(ReportScreen, { name: 'Report', params: { reportId: id } }),
  );

  it('keeps its database connection when Android mounts the app again', async () => {
    const [{ name, component }] = listContributions(FEATURES, 'tabs');
    await expectToLoad(component, { name: 'Tabs', params: { screen: name } });
    screen.unmount();

    await expectToLoad(component, { name: 'Tabs', params: { screen: name } });

    expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
  });
});
