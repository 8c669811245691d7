import type { FarmScope } from '@/database/context';

export async function hasDairyLot({ database, farmId }: FarmScope): Promise<boolean> {
  const lot = await database.getFirst(
    `SELECT 1 FROM lots WHERE farmId = :farmId AND purpose = 'leite' AND deletedAt IS NULL LIMIT 1`,
    { farmId },
  );
  return lot !== null;
}
