import { RuleError } from '@aboio/domain/errors';
import { beforeEach, expect, it, vi } from 'vitest';

import { insertAnimal, insertWeighing } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { listAnimalWeighings } from '@/features/weighing/repositories/weighingRepository';

import { VoiceLoop } from '../services/VoiceLoop';
import { createVoiceContext } from './voiceFixtures';

const WEIGH_PHRASE = 'pesar brinco 12 com 380 quilos';

let context, recognizer, loop, animalId;

beforeEach(async () => {
  context = createVoiceContext((await createTestFarm()).phone);
  recognizer = context.services.speechRecognizer;
  animalId = await insertAnimal(context, { tag: '12' });
  loop = new VoiceLoop(context);
  await loop.start();
  await waitUntilIdle();
});

function waitUntilIdle() {
  return vi.waitUntil(() => recognizer.isListening || loop.getSnapshot().errorCode, {
    interval: 1,
    timeout: 10_000,
  });
}

async function sayPhrases(...phrases) {
  for (const phrase of phrases) {
    recognizer.sayPhrase(phrase);
    await waitUntilIdle();
  }
}

function listWeighings() {
  return listAnimalWeighings(context, animalId);
}

it('reads a command back', async () => {
  await sayPhrases(WEIGH_PHRASE);

  expect(context.spokenTexts).toEqual(['Pesar brinco 12, 380 kg — confirmar?']);
});

it('saves a confirmed weighing with source voice', async () => {
  await sayPhrases(WEIGH_PHRASE, 'confirmar');

  expect(await listWeighings()).toMatchObject([{ weightKg: 380, source: 'voice' }]);
});

it.each(['', 'não confirma', 'cancelar', 'abre a porteira'])(
  'saves nothing after the reply "%s"',
  async (reply) => {
    await sayPhrases(WEIGH_PHRASE, reply);

    expect(await listWeighings()).toEqual([]);
  },
);

it('keeps the microphone off during the read-back', async () => {
  context.services.speechSynthesizer.speak = () => new Promise(() => {});

  recognizer.sayPhrase(WEIGH_PHRASE);
  await vi.waitUntil(() => loop.getSnapshot().phase === 'speaking');

  expect(recognizer.isListening).toBe(false);
});

it('takes a confirmation when the speech engine fails', async () => {
  context.services.speechSynthesizer.speak = () => Promise.reject(new Error('No engine'));

  await sayPhrases(WEIGH_PHRASE, 'sim');

  expect(await listWeighings()).toHaveLength(1);
});

it('keeps a question on screen when the speech engine fails', async () => {
  context.services.speechSynthesizer.speak = () => Promise.reject(new Error('No engine'));

  await sayPhrases(WEIGH_PHRASE, 'sim', 'desfazer');

  expect(loop.getSnapshot().dialogue.feedback.text).toMatch(/^Desfazer pesagem: brinco 12/);
});

it('gives a provisional tag to an animal that has none', async () => {
  await loop.editCommand({ action: 'register', category: 'boi' });
  await waitUntilIdle();

  await sayPhrases('Sem brinco.');

  expect(context.spokenTexts.at(-1)).toMatch(/^Cadastrar brinco SB\S+, Boi — confirmar\?$/);
});

it('gives a provisional tag to a registration that says "sem brinco"', async () => {
  await sayPhrases('cadastrar novilha sem brinco');

  expect(context.spokenTexts.at(-1)).toMatch(/^Cadastrar brinco SB\S+, Novilha — confirmar\?$/);
});

it('warns when an untagged registration replaces an unconfirmed one', async () => {
  await sayPhrases('cadastrar novilha sem brinco', 'cadastrar novilha sem brinco');

  expect(context.spokenTexts.at(-1)).toMatch(/^O comando anterior não foi salvo/);
});

it.each(['pesar brinco 12 sem brinco', 'cadastrar novilha 77 sem brinco'])(
  'takes no command from "%s"',
  async (phrase) => {
    await sayPhrases(phrase);

    expect(loop.getSnapshot().dialogue.pending).toBeNull();
  },
);

it('saves the corrected weight', async () => {
  await sayPhrases(WEIGH_PHRASE, 'não, 421', 'isso');

  expect(await listWeighings()).toMatchObject([{ weightKg: 421 }]);
});

it('asks for a missing weight until it is said', async () => {
  await sayPhrases('pesar brinco 12', 'confirmar', '380 quilos');

  expect(context.spokenTexts).toEqual([
    'Qual é o peso?',
    'Qual é o peso?',
    'Pesar brinco 12, 380 kg — confirmar?',
  ]);
});

it('keeps the pending command through talk that is not a command', async () => {
  await sayPhrases(WEIGH_PHRASE, 'abre a porteira', 'confirmar');

  expect(await listWeighings()).toHaveLength(1);
});

it('announces that a new command dropped the unconfirmed one', async () => {
  await sayPhrases(WEIGH_PHRASE, 'cadastrar novilha 77');

  expect(context.spokenTexts.at(-1)).toBe(
    'O comando anterior não foi salvo. Cadastrar brinco 77, Novilha — confirmar?',
  );
});

it('saves to the animal chosen by voice when several match', async () => {
  await insertAnimal(context, { tag: '012' });

  await sayPhrases(WEIGH_PHRASE, 'o segundo', 'confirmar');

  expect(await listWeighings()).toHaveLength(1);
});

it('saves once for two simultaneous confirmations', async () => {
  await sayPhrases(WEIGH_PHRASE);

  await Promise.all([loop.confirm(), loop.confirm()]);

  expect(await listWeighings()).toHaveLength(1);
});

it('asks again when a weighing that arrived after the read-back makes the change exceed 30%', async () => {
  await sayPhrases(WEIGH_PHRASE);
  await insertWeighing(context, animalId, '2027-03-01', 200);

  await sayPhrases('confirmar');

  expect(context.spokenTexts.at(-1)).toMatch(/^Não foi salvo.*90% a mais.*confirmar\?$/);
});

it('undoes the last save', async () => {
  await sayPhrases(WEIGH_PHRASE, 'confirmar');

  await loop.undoLastSave();

  expect(await listWeighings()).toEqual([]);
});

it.each([
  [['desfazer'], 1],
  [['desfazer', 'confirmar'], 0],
  [['desfazer', 'Sim, pode desfazer.'], 0],
  [['desfazer', 'cancelar', 'confirmar'], 1],
  [['desfazer', 'abre a porteira', 'confirmar'], 1],
  [['não desfaz', 'confirmar'], 1],
])('answers %j after a save by keeping %i weighings', async (phrases, weighingCount) => {
  await sayPhrases(WEIGH_PHRASE, 'confirmar', ...phrases);

  expect(await listWeighings()).toHaveLength(weighingCount);
});

it('repeats an unanswered undo question on returning to the foreground', async () => {
  await sayPhrases(WEIGH_PHRASE, 'confirmar', 'desfazer');
  loop.pause('background');
  context.spokenTexts.length = 0;

  loop.resume('background');

  expect(context.spokenTexts).toEqual(['Desfazer pesagem: brinco 12, 380 kg — confirmar?']);
});

it('switches the microphone off in the background', () => {
  loop.pause('background');

  expect(recognizer.isListening).toBe(false);
});

it('stays paused on returning to the foreground when the user paused it', () => {
  loop.pause('user');
  loop.pause('background');

  loop.resume('background');

  expect(loop.getSnapshot().phase).toBe('paused');
});

it('takes a confirmation by touch after the interpreter fails', async () => {
  await sayPhrases(WEIGH_PHRASE);
  context.interpret = () => Promise.reject(new RuleError('voice_offline'));
  await sayPhrases('abre a porteira');

  await loop.confirm();

  expect(await listWeighings()).toHaveLength(1);
});

it('listens again when the connection returns', async () => {
  loop.setConnected(false);

  loop.setConnected(true);
  await waitUntilIdle();

  expect(loop.getSnapshot()).toMatchObject({ phase: 'listening', errorCode: null });
});

it.each(['speech_denied', 'speech_unavailable', 'speech_language_missing'])(
  'stops on %s',
  async (errorCode) => {
    recognizer.errorCode = errorCode;

    await loop.start();

    expect(loop.getSnapshot()).toMatchObject({ phase: 'paused', errorCode });
  },
);
