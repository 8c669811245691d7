import '../polyfills';

import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { speak } from 'expo-speech';
import { delay } from 'es-toolkit';

import { nativeHaptics } from '../nativeHaptics';
import { nativeKeepAwake } from '../nativeKeepAwake';
import { nativeSpeechSynthesizer } from '../nativeSpeechSynthesizer';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: async () => {} }));

it('vibrates with the system pattern of a warning', () => {
  nativeHaptics.vibrate('warning');

  expect(notificationAsync).toHaveBeenCalledWith('warning');
});

it('keeps one keep-awake lock when another is released', async () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  const releaseLock = nativeKeepAwake.acquireLock();
  nativeKeepAwake.acquireLock();

  releaseLock();
  await delay(0);

  expect(activeTags.size).toBe(1);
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
