import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';

import { nativeSpeechRecognizer } from '../nativeSpeechRecognizer';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));
jest.useFakeTimers();

const listeners = new Map();

beforeEach(() => {
  Object.assign(recognition, {
    start: jest.fn(),
    stop: () => listeners.get('end')(),
    abort: () => listeners.get('error')({ error: 'aborted', message: '' }),
    isRecognitionAvailable: () => true,
    getSupportedLocales: async () => ({ installedLocales: [] }),
    getPermissionsAsync: async () => ({ granted: false }),
    requestPermissionsAsync: async () => ({ granted: true }),
    addListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  });
});

async function startListening() {
  const controller = new AbortController();
  await nativeSpeechRecognizer.requestAccess();
  const utterance = nativeSpeechRecognizer.listen({
    signal: controller.signal,
    onPartialTranscript: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(0);
  return { controller, utterance };
}

it('ends an utterance after a pause in the speech', async () => {
  const { utterance } = await startListening();

  listeners.get('result')({ results: [{ transcript: 'o 12 deu 380' }] });
  jest.advanceTimersByTime(1800);

  expect(await utterance).toBe('o 12 deu 380');
});

it.each([
  [['pt-BR'], true],
  [['en-US'], false],
])('with %j installed, sets on-device recognition to %s', async (installedLocales, expected) => {
  recognition.getSupportedLocales = async () => ({ installedLocales });

  await startListening();
  recognition.stop();

  expect(recognition.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'pt-BR', requiresOnDeviceRecognition: expected }),
  );
});

it('resolves with an empty text after silence', async () => {
  const { utterance } = await startListening();

  listeners.get('error')({ error: 'no-speech', message: '' });
  recognition.stop();

  expect(await utterance).toBe('');
});

it.each([
  ['language-not-supported', 'speech_language_missing'],
  ['network', 'speech_offline'],
  ['audio-capture', 'speech_interrupted'],
])('rejects the error %s as %s', async (error, code) => {
  const { utterance } = await startListening();

  listeners.get('error')({ error, message: '' });
  recognition.stop();

  await expect(utterance).rejects.toMatchObject({ code });
});

it('starts no session until the aborted one has ended', async () => {
  const { controller } = await startListening();
  controller.abort();

  const next = await startListening();

  expect(recognition.start).toHaveBeenCalledTimes(1);
  next.controller.abort();
  recognition.stop();
});

it('rejects a denied microphone', async () => {
  recognition.requestPermissionsAsync = async () => ({ granted: false });

  await expect(nativeSpeechRecognizer.requestAccess()).rejects.toMatchObject({
    code: 'speech_denied',
  });
});

it('rejects a phone with no recognizer', async () => {
  recognition.isRecognitionAvailable = () => false;

  await expect(nativeSpeechRecognizer.requestAccess()).rejects.toMatchObject({
    code: 'speech_unavailable',
  });
});
