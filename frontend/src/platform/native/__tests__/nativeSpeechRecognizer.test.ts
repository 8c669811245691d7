import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';

import { nativeSpeechRecognizer } from '../nativeSpeechRecognizer';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {},
  SpeechRecognizerErrorAndroid: { ERROR_SERVER_DISCONNECTED: 11 },
}));
jest.useFakeTimers();

const listeners = new Map();

beforeEach(() => {
  Object.assign(recognition, {
    start: jest.fn(() => listeners.get('audiostart')()),
    stop: () => listeners.get('end')(),
    abort: jest.fn(() => listeners.get('error')({ error: 'aborted', message: '' })),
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

afterEach(() => jest.runAllTimersAsync());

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
  [{ error: 'language-not-supported', code: 12 }, 'speech_language_missing'],
  [{ error: 'network', code: 2 }, 'speech_offline'],
  [{ error: 'network', code: 11 }, 'speech_interrupted'],
  [{ error: 'interrupted' }, 'speech_interrupted'],
])('rejects the error %j as %s', async (event, code) => {
  const { utterance } = await startListening();

  listeners.get('error')(event);
  recognition.stop();

  await expect(utterance).rejects.toMatchObject({ code });
});

it('rejects a failed start that emits no end event', async () => {
  recognition.start = jest.fn();
  const { utterance } = await startListening();

  listeners.get('error')({ error: 'not-allowed', message: '' });

  await expect(utterance).rejects.toMatchObject({ code: 'speech_denied' });
});

it('keeps the transcript when Android answers a stop with an error', async () => {
  recognition.stop = () => {
    listeners.get('error')({ error: 'client', code: 5 });
    listeners.get('end')();
  };
  const { utterance } = await startListening();

  listeners.get('result')({ results: [{ transcript: 'o 12 deu 380' }] });
  jest.advanceTimersByTime(1800);

  expect(await utterance).toBe('o 12 deu 380');
});

it('starts no session until the aborted one has ended', async () => {
  const { controller } = await startListening();
  controller.abort();

  const next = await startListening();
  await jest.advanceTimersByTimeAsync(1000);

  expect(recognition.start).toHaveBeenCalledTimes(1);
  next.controller.abort();
  recognition.stop();
});

it('leaves 300 ms between two sessions', async () => {
  await startListening();
  recognition.stop();

  await startListening();
  await jest.advanceTimersByTimeAsync(299);
  expect(recognition.start).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);

  expect(recognition.start).toHaveBeenCalledTimes(2);
  recognition.stop();
});

it('ignores the late end event of the previous session', async () => {
  recognition.start = jest.fn();
  const { utterance } = await startListening();

  listeners.get('end')();
  listeners.get('audiostart')();
  listeners.get('result')({ results: [{ transcript: 'confirmar' }] });
  listeners.get('end')();

  expect(await utterance).toBe('confirmar');
});

it('defers an abort until the microphone has started', async () => {
  recognition.start = jest.fn();
  const { controller } = await startListening();

  controller.abort();
  expect(recognition.abort).not.toHaveBeenCalled();
  listeners.get('audiostart')();

  expect(recognition.abort).toHaveBeenCalledTimes(1);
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
