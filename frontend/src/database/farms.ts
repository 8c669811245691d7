import { type CalendarDate, getDateInTimeZone } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { type MemberFarm, memberFarmSchema } from '@aboio/domain/farms';
import { compareNaturally } from '@aboio/domain/text';

import type { FarmScope } from './context';
import type { SqlReader } from './Database';

interface FarmRow {
  details: string;
}

function parseFarm(row: FarmRow): MemberFarm {
  return memberFarmSchema.parse(JSON.parse(row.details));
}

export async function listFarms(database: SqlReader): Promise<MemberFarm[]> {
  const rows = await database.getAll<FarmRow>('SELECT details FROM farms');
  return rows.map(parseFarm).sort((left, right) => compareNaturally(left.name, right.name));
}

export async function findFarm({ database, farmId }: FarmScope): Promise<MemberFarm | null> {
  const row = await database.getFirst<FarmRow>('SELECT details FROM farms WHERE farmId = :farmId', {
    farmId,
  });
  return row && parseFarm(row);
}

export async function getFarm(scope: FarmScope): Promise<MemberFarm> {
  const farm = await findFarm(scope);
  if (!farm) {
    throw new RuleError('farm_not_found', { farmId: scope.farmId });
  }
  return farm;
}

export async function getFarmToday(scope: FarmScope): Promise<CalendarDate> {
  const farm = await getFarm(scope);
  return getDateInTimeZone(scope.clock.now(), farm.timeZone);
}

export async function assertNotFutureDate(
  scope: FarmScope,
  date: CalendarDate,
  field = 'date',
): Promise<void> {
  if (date > (await getFarmToday(scope))) {
    throw new RuleError('date_in_future', { field, date });
  }
}
