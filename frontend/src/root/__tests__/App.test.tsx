import { authorTable, conflictTable, SYNCED_TABLES } from '@aboio/domain/sync';
import { render, screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';

import { createNativeServices, nativeComponents } from '@/platform/native';
import { listContributions } from '@/registry/feature';

import { App } from '../App';
import { FEATURES } from '../features';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));
jest.mock('@/platform/native/nativeAppConfig', () => ({
  readAppConfig: () => ({ apiUrl: 'https://aboio.test' }),
}));

it('opens on the sign-in screen with the native adapters', async () => {
  getItemAsync.mockResolvedValue(null);

  render(<App services={createNativeServices()} components={nativeComponents} />);

  expect(
    await screen.findByRole('button', { name: 'Entrar' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});

it('has a describer for every table that a phone writes', () => {
  const describedTables = listContributions(FEATURES, 'tableDescribers').map(({ table }) => table);

  const otherTables = SYNCED_TABLES.filter((table) => !describedTables.includes(table));

  expect(otherTables.map((table) => table.name)).toEqual([authorTable.name, conflictTable.name]);
});
