import { type HealthProduct, healthProductTable } from '@aboio/domain/health';
import { compareNaturally } from '@aboio/domain/text';

import type { FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';

export async function listHealthProducts(scope: FarmScope): Promise<HealthProduct[]> {
  const products = await listRows(scope, healthProductTable);
  return products.sort((left, right) => compareNaturally(left.name, right.name));
}
