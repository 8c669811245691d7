import { getWriteKind } from '@aboio/domain/sync';

import type { FarmScope } from '@/database/context';
import { listFarms } from '@/database/farms';
import type { StoredOperation } from '@/database/operationLog';
import { joinDetails, t } from '@/i18n';
import type { TableDescriber } from '@/registry/tableDescriber';

import { countSiblingRows, listFirstOperations } from '../repositories/outboxRepository';
import { type RowDescription, RowFormatter } from './RowFormatter';

const MAX_GROUP_COUNT_PER_FARM = 20;

/** One user action that has not reached the server. */
export interface UnsentChange
  extends RowDescription, Pick<StoredOperation, 'operationGroupId' | 'updatedAt' | 'errorCode'> {
  farmId: string;
}

/** Covers every farm, as the badge does. A change on a farm other than `scope`'s names its farm. */
export async function describeOutbox(
  scope: FarmScope,
  describers: readonly TableDescriber[],
  state: 'pending' | 'failed',
): Promise<UnsentChange[]> {
  const changes: UnsentChange[] = [];
  for (const farm of await listFarms(scope.database)) {
    const farmScope = { ...scope, farmId: farm.id };
    const formatter = new RowFormatter(farmScope, describers, farm.timeZone);
    for (const operation of await listFirstOperations(farmScope, state, MAX_GROUP_COUNT_PER_FARM)) {
      const { label, icon, summary } = await formatter.describeRow(
        operation.table,
        operation.rowId,
        operation.payload,
      );
      const siblingCount = await countSiblingRows(farmScope, operation);
      changes.push({
        farmId: farm.id,
        operationGroupId: operation.operationGroupId,
        updatedAt: operation.updatedAt,
        errorCode: operation.errorCode,
        icon,
        label: t(`sync.changes.${getWriteKind(operation)}`, { label }),
        summary: joinDetails(
          summary,
          siblingCount > 0 && t('sync.siblings', { count: siblingCount }),
          farm.id !== scope.farmId && farm.name,
        ),
      });
    }
  }
  return changes;
}
