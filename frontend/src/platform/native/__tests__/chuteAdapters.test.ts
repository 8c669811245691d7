import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { speak, stop } from 'expo-speech';
import { delay } from 'es-toolkit';

import { nativeHaptics } from '../nativeHaptics';
import { createKeepAwake } from '../nativeKeepAwake';
import { nativeSpeechSynthesizer } from '../nativeSpeechSynthesizer';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

it('vibrates with the system pattern of a warning', () => {
  nativeHaptics.vibrate('warning');

  expect(notificationAsync).toHaveBeenCalledWith('warning');
});

describe('keep-awake', () => {
  let activity;

  // As on Android: only the first tag sets the window's flag, and both calls need an activity.
  beforeEach(() => {
    const tags = new Set();
    activity = { keepsScreenOn: false };
    activateKeepAwakeAsync.mockImplementation(async (tag) => {
      activity.keepsScreenOn ||= tags.size === 0;
      tags.add(tag);
    });
    deactivateKeepAwake.mockImplementation(async (tag) => {
      activity.keepsScreenOn &&= !(tags.size === 1 && tags.has(tag));
      tags.delete(tag);
    });
  });

  it.each([
    [1, true],
    [2, false],
  ])('after %i of 2 locks are released, keeps the screen on: %s', async (count, expected) => {
    const keepAwake = createKeepAwake();
    const releases = [keepAwake.acquireLock(), keepAwake.acquireLock()];

    releases.slice(0, count).forEach((releaseLock) => releaseLock());
    await delay(0);

    expect(activity.keepsScreenOn).toBe(expected);
  });

  it('keeps the screen on in the activity that replaces a destroyed one', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const keepAwake = createKeepAwake();
    const releaseLock = keepAwake.acquireLock();
    await delay(0);
    activity = null;
    releaseLock();

    activity = { keepsScreenOn: false };
    keepAwake.acquireLock();
    await delay(0);

    expect(activity.keepsScreenOn).toBe(true);
  });
});

it.each(['onDone', 'onStopped'])('resolves speech only after %s', async (callbackName) => {
  let hasEnded = false;
  speak.mockImplementation(async (_text, options) => {
    await delay(0);
    hasEnded = true;
    options[callbackName]();
  });

  await nativeSpeechSynthesizer.speak('412 quilos');

  expect(hasEnded).toBe(true);
});

it('rejects when the speech engine fails', async () => {
  speak.mockImplementation((_text, options) => options.onError(new Error('no voice')));

  await expect(nativeSpeechSynthesizer.speak('412 quilos')).rejects.toThrow('no voice');
});

describe('speech that emits no end event', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    ['never starts', () => {}, 5000],
    ['starts', (_text, options) => options.onStart(), 60_000],
  ])('times out if it %s', async (_description, emitEvents, expectedMs) => {
    speak.mockImplementation(emitEvents);
    const startTimeMs = Date.now();

    const failureTimeMs = nativeSpeechSynthesizer.speak('412 quilos').catch(() => Date.now());
    await jest.runAllTimersAsync();

    expect((await failureTimeMs) - startTimeMs).toBe(expectedMs);
  });

  it('resolves when it is stopped', async () => {
    speak.mockImplementation(() => {});
    const speech = nativeSpeechSynthesizer.speak('412 quilos');
    await jest.advanceTimersByTimeAsync(0);

    await nativeSpeechSynthesizer.stop();

    await expect(speech).resolves.toBeUndefined();
  });

  it('is stopped if it starts after its timeout', async () => {
    speak.mockImplementation(() => {});
    nativeSpeechSynthesizer.speak('Confirmar?').catch(() => {});
    await jest.runAllTimersAsync();
    stop.mockClear();

    speak.mock.lastCall[1].onStart();

    expect(stop).toHaveBeenCalledTimes(1);
  });
});
