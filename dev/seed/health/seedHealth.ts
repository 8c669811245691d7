import { addCalendarDays } from '@aboio/domain/calendar';

import type { Change } from '@/database/changes';
import type { FarmScope } from '@/database/context';

import type { SeedOptions } from '../seedStep.ts';
import { buildProductHistories } from './treatmentPlan.ts';

export async function seedHealth(
  { database, farmId }: FarmScope,
  { today }: SeedOptions,
): Promise<Change[]> {
  /** Selects the active animals that meet the SQL `condition` and were on the farm `day` days ago. */
  async function selectAnimals(
    day: number,
    condition: string,
  ): Promise<{ day: number; animalIds: string[] }> {
    const rows = await database.getAll<{ id: string }>(
      `SELECT id FROM animals
       WHERE farmId = :farmId AND status = 'active' AND entryDate <= :date AND ${condition}
       ORDER BY tagSortKey`,
      { farmId, date: addCalendarDays(today, -day) },
    );
    return { day, animalIds: rows.map(({ id }) => id) };
  }

  const isBrucellosisAge =
    "sex = 'F' AND birthDate BETWEEN date(:date, '-8 months') AND date(:date, '-3 months')";
  const isOlderCalf = "category = 'bezerro' AND birthDate <= date(:date, '-2 months')";
  const steers = await selectAnimals(4, "category = 'boi'");

  return buildProductHistories(today, [
    {
      name: 'Vacina antirrábica',
      kind: 'vaccine',
      doses: [{ ...(await selectAnimals(232, 'true')), dose: 2, nextDoseAfterDays: 365 }],
    },
    {
      name: 'Vacina de clostridioses',
      kind: 'vaccine',
      doses: [{ ...(await selectAnimals(25, isOlderCalf)), dose: 5, nextDoseAfterDays: 30 }],
    },
    {
      name: 'Brucelose B19',
      kind: 'brucellosisVaccine',
      doses: [
        { ...(await selectAnimals(320, isBrucellosisAge)), dose: 2 },
        { ...(await selectAnimals(9, isBrucellosisAge)), dose: 2 },
      ],
    },
    {
      name: 'Ivermectina 1%',
      kind: 'dewormer',
      meatWithdrawalDays: 35,
      milkWithdrawalDays: 35,
      doses: [
        { ...(await selectAnimals(128, "category = 'boi'")), dose: 8 },
        { ...(await selectAnimals(14, "category = 'novilha'")), dose: 6 },
      ],
    },
    {
      name: 'Oxitetraciclina LA',
      kind: 'antibiotic',
      meatWithdrawalDays: 28,
      milkWithdrawalDays: 7,
      doses: [
        {
          ...steers,
          animalIds: steers.animalIds.slice(6, 9),
          dose: 45,
          notes: 'Podridão de casco',
        },
      ],
    },
  ]);
}
