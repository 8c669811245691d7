import { afterEach, expect, it, vi } from 'vitest';

import { formatDate } from '@/i18n';
import { insertAnimal } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { getAnimal } from '../../repositories/animalRepository';
import {
  ANIMAL_FORM_DEFAULTS,
  animalFormSchema,
  convertToEdit,
  convertToRegistration,
} from '../animalForm';

afterEach(() => {
  vi.unstubAllEnvs();
});

function parseForm(values = {}) {
  return animalFormSchema.parse({
    ...ANIMAL_FORM_DEFAULTS,
    tag: '12',
    sex: 'M',
    category: 'boi',
    ...values,
  });
}

it('accepts an EID typed with its space', () => {
  expect(parseForm({ eid: '982 000123456789' }).eid).toBe('982000123456789');
});

it.each([
  ['2025-01-15', true],
  ['2025-01-20', false],
])('marks birth date %s as estimated only if the typed age gave it', (birthDate, expected) => {
  const values = parseForm({ birthDate, estimatedBirthDate: '2025-01-15' });

  expect(convertToRegistration(values).isBirthDateEstimated).toBe(expected);
});

it('does not reuse a tag other than the one that the user agreed to reuse', () => {
  expect(convertToRegistration(parseForm({ tag: '13', reusedTagKey: '12' })).reusesTag).toBe(false);
});

it('sends only the fields that the user changed', () => {
  expect(convertToEdit(parseForm(), parseForm({ notes: 'Manco' }))).toEqual({ notes: 'Manco' });
});

it.each(['America/Sao_Paulo', 'America/Rio_Branco'])(
  'shows the same birth date on a phone in %s',
  async (timeZone) => {
    const { phone, addPhone } = await createTestFarm();
    const animalId = await insertAnimal(phone, { birthDate: '2024-01-01' });
    await phone.sync();
    vi.stubEnv('TZ', timeZone);

    const { birthDate } = await getAnimal(await addPhone(), animalId);

    expect(formatDate(birthDate)).toBe('01/01/2024');
  },
);
