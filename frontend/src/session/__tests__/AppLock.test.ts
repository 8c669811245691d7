import { beforeEach, expect, it } from 'vitest';

import { FakeClock } from '@dev/testing/FakeClock.ts';
import { InMemorySecureStorage } from '@dev/testing/InMemorySecureStorage.ts';

import { AppLock } from '../AppLock';

const PASSWORD = 'boiadão-2027';

let secureStorage;
let clock;

/** Each instance stands for a new launch of the app. */
function createLock() {
  return new AppLock(secureStorage, { userId: 'user', clock });
}

function tryPassword(password) {
  return createLock()
    .verifyPassword(password)
    .then(
      () => 'unlocked',
      (error) => error.code,
    );
}

async function failAttempts(attemptCount, intervalMinutes = 0) {
  for (let index = 0; index < attemptCount; index += 1) {
    await tryPassword('errada');
    clock.advanceMinutes(intervalMinutes);
  }
}

beforeEach(async () => {
  secureStorage = new InMemorySecureStorage();
  clock = new FakeClock('2027-03-15T15:00:00.000Z');
  await createLock().enable(PASSWORD);
});

it.each([
  [PASSWORD, 'unlocked'],
  [PASSWORD.normalize('NFD'), 'unlocked'],
  ['boiadao-2027', 'password_incorrect'],
])('answers %j with %s', async (password, expected) => {
  expect(await tryPassword(password)).toBe(expected);
});

it('stores a different hash each time for one password', async () => {
  const firstRecord = JSON.parse(await secureStorage.getItem('appLock.user'));

  await createLock().enable(PASSWORD);

  expect(await secureStorage.getItem('appLock.user')).not.toContain(firstRecord.passwordHash);
});

it.each([
  [0, 'unlock_delayed'],
  [-10, 'unlock_delayed'],
  [1, 'unlocked'],
])(
  'answers the right password %i minutes after five failures with %s',
  async (minuteCount, expected) => {
    await failAttempts(5);

    clock.advanceMinutes(minuteCount);

    expect(await tryPassword(PASSWORD)).toBe(expected);
  },
);

it('stops checking after twenty failures, however far the clock is set', async () => {
  await failAttempts(20, 24 * 60);

  expect(await tryPassword(PASSWORD)).toBe('unlock_exhausted');
});

it('restarts the count after a success', async () => {
  await failAttempts(4);
  await tryPassword(PASSWORD);
  await failAttempts(4);

  expect(await tryPassword(PASSWORD)).toBe('unlocked');
});

it('stays disabled when the password changes', async () => {
  await createLock().disable();

  await createLock().updatePassword('senha-nova');

  expect(await createLock().isEnabled()).toBe(false);
});
