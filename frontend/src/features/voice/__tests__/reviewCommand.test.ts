import { animalTable } from '@aboio/domain/herd';
import { readingTable } from '@aboio/domain/readings';
import { weighingTable } from '@aboio/domain/weight';
import { beforeEach, expect, it } from 'vitest';

import {
  insertAnimal,
  insertLot,
  insertPaddock,
  insertSoldAnimal,
} from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { getRow, listRows } from '@/database/rowReader';
import { findAnimalByTag } from '@/features/herd/repositories/animalRepository';

import { reviewCommand } from '../services/reviewCommand';
import { createVoiceContext } from './voiceFixtures';

const BIRTH = { action: 'register', tag: '77', category: 'bezerro', sex: 'F', ageDays: 1 };
const LOT_MOVE = { action: 'move', lotName: 'engorda um', toPaddockName: 'pasto 2' };

let farm, context, lotId, paddockId;

beforeEach(async () => {
  farm = await createTestFarm();
  context = createVoiceContext(farm.phone);
  lotId = await insertLot(context, { name: 'Engorda 1' });
  paddockId = await insertPaddock(context, {
    name: 'Pasto 1',
    polygon: [
      [-20, -50],
      [-20, -49],
      [-21, -49.5],
    ],
  });
  await insertAnimal(context, { tag: '12', lotId, paddockId, weightKg: 400 });
});

async function saveCommand(command) {
  const { plan } = await reviewCommand(context, command);
  return plan.save();
}

it.each([
  ['7', '007'],
  ['007', '7'],
  ['BR450', 'br-0450'],
  ['BBG834/25', 'BBG 0834/25'],
])('resolves the spoken tag %s to %s', async (spokenTag, tag) => {
  await insertAnimal(context, { tag });

  const { plan } = await reviewCommand(context, { action: 'weigh', tag: spokenTag, weightKg: 300 });

  expect(plan.animal.tag).toBe(tag);
});

it.each([
  [{ action: 'weigh', weightKg: 400 }, 'Qual é o brinco?'],
  [{ action: 'weigh', tag: '120', weightKg: 400 }, 'Não encontrei o brinco 120.'],
  [{ action: 'weigh', tag: '12', weightKg: 4000 }, 'O peso deve ficar entre 20 e 1.500 kg.'],
  [{ action: 'register', tag: '12', category: 'boi' }, 'O brinco 12 já está em outro animal.'],
  [{ action: 'register', tag: '13', category: 'bezerro' }, 'É macho ou fêmea?'],
  [{ action: 'register', tag: '13', category: 'boi', weightKg: 5 }, 'O peso deve ficar'],
  [{ action: 'reading', type: 'trough' }, 'Como está: vazio, restos, pouco, metade, cheio?'],
  [{ action: 'reading', type: 'trough', score: 0 }, 'Em qual piquete ou lote?'],
  [{ action: 'move', tag: '12' }, 'Para qual piquete ou lote?'],
  [{ action: 'move', tag: '12', toPaddockName: 'pasto 9' }, 'Não encontrei o piquete “pasto 9”.'],
])('answers %j with "%s" and no plan', async (command, prompt) => {
  expect(await reviewCommand(context, command)).toMatchObject({
    plan: null,
    prompt: expect.stringContaining(prompt),
  });
});

it('refuses a sold animal', async () => {
  await insertSoldAnimal(context, { tag: '55' });

  const { prompt } = await reviewCommand(context, { action: 'weigh', tag: '55', weightKg: 400 });

  expect(prompt).toBe('O brinco 55 já saiu do rebanho.');
});

it('saves a change of over 30% whose warning was read back', async () => {
  await saveCommand({ action: 'weigh', tag: '12', weightKg: 600 });

  expect(await findAnimalByTag(context, '12')).toMatchObject({ lastWeightKg: 600 });
});

it('registers an animal with its breed, lot and weight', async () => {
  await saveCommand({
    action: 'register',
    tag: '77',
    category: 'novilha',
    breedName: 'nelore',
    lotName: 'engorda 1',
    weightKg: 280,
  });

  expect(await findAnimalByTag(context, '77')).toMatchObject({
    sex: 'F',
    breedName: 'Nelore',
    lotId,
    lastWeightKg: 280,
  });
});

it('registers an animal in the paddock of its lot', async () => {
  await saveCommand({ action: 'register', tag: '77', category: 'boi', lotName: 'engorda um' });

  expect(await findAnimalByTag(context, '77')).toMatchObject({ paddockName: 'Pasto 1' });
});

it('registers a newborn with its birth date, beside its dam', async () => {
  const damId = await insertAnimal(context, {
    tag: '30',
    sex: 'F',
    category: 'vaca',
    lotId,
    paddockId,
  });

  await saveCommand({ ...BIRTH, damTag: '30' });

  const calf = await findAnimalByTag(context, '77');
  expect(calf).toMatchObject({ birthDate: '2027-03-14', lotId, paddockId });
  expect(await getRow(context, animalTable, calf.id)).toMatchObject({ damId });
});

it("keeps a newborn in its dam's paddock when her lot is spoken and has several", async () => {
  const damPaddockId = await insertPaddock(context, { name: 'Pasto 2' });
  await insertAnimal(context, {
    tag: '30',
    sex: 'F',
    category: 'vaca',
    lotId,
    paddockId: damPaddockId,
  });

  await saveCommand({ ...BIRTH, damTag: '30', lotName: 'Engorda 1' });

  expect(await findAnimalByTag(context, '77')).toMatchObject({ paddockId: damPaddockId });
});

it('saves no birth date once the category is corrected to an adult one', async () => {
  await saveCommand({ ...BIRTH, sex: 'M', category: 'boi' });

  expect(await findAnimalByTag(context, '77')).toMatchObject({ birthDate: null });
});

it('warns that a spoken dam is no active female', async () => {
  const { plan } = await reviewCommand(context, { ...BIRTH, damTag: '12' });

  expect(plan.warnings).toEqual(['Não identifiquei a vaca 12. A cria fica sem mãe no cadastro.']);
});

it('takes no calf for a dam', async () => {
  await saveCommand(BIRTH);

  const { plan } = await reviewCommand(context, { ...BIRTH, tag: '78', damTag: '77' });

  expect(plan.warnings).toEqual(['Não identifiquei a vaca 77. A cria fica sem mãe no cadastro.']);
});

it('gives the weight of a registration the source voice', async () => {
  await saveCommand({ action: 'register', tag: '77', category: 'boi', weightKg: 280 });

  expect(await listRows(context, weighingTable, { where: 'weightKg = 280' })).toMatchObject([
    { source: 'voice' },
  ]);
});

it('offers a field worker no undo of a registration', async () => {
  context = createVoiceContext(await farm.addPhone({ role: 'field' }));

  expect(await saveCommand({ action: 'register', tag: '77', category: 'boi' })).toBeNull();
});

it('refuses to save for a member with no permission', async () => {
  await farm.phone.sync();
  context = createVoiceContext(await farm.addPhone({ role: 'finance' }));

  await expect(saveCommand({ action: 'weigh', tag: '12', weightKg: 410 })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it('links a reading with no spoken target by GPS', async () => {
  context.services.locationProvider = {
    requestAccess: async () => 'granted',
    watchFixes: async (listener) =>
      listener({ latitude: -20.2, longitude: -49.5, accuracyM: 8, timestampMs: Date.now() }),
  };

  await saveCommand({ action: 'reading', type: 'trough', score: 0 });

  expect(await listRows(context, readingTable)).toMatchObject([{ lotId, paddockId, lat: -20.2 }]);
});

it('saves a reading of a spoken paddock when GPS is denied', async () => {
  await saveCommand({ action: 'reading', type: 'water', status: 'dry', paddockName: 'pasto um' });

  expect(await listRows(context, readingTable)).toMatchObject([{ lotId, paddockId, lat: null }]);
});

it('moves a whole lot', async () => {
  await insertPaddock(context, { name: 'Pasto 2' });

  await saveCommand(LOT_MOVE);

  expect(await findAnimalByTag(context, '12')).toMatchObject({ paddockName: 'Pasto 2' });
});

it('warns of a move past the capacity of the paddock', async () => {
  await insertPaddock(context, { name: 'Pasto 2', capacityHead: 1 });
  await insertAnimal(context, { lotId });

  const { plan } = await reviewCommand(context, LOT_MOVE);

  expect(plan.warnings).toEqual([expect.stringContaining('2 animais')]);
});
