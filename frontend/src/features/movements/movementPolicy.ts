import type { Permissions } from '@aboio/domain/access';
import { type MovementReason, movementTable } from '@aboio/domain/herd';

export function canRecordMovement(permissions: Permissions, reason: MovementReason): boolean {
  return movementTable.canWrite(permissions, {
    kind: 'create',
    storedRow: null,
    payload: { reason },
  });
}

/** A registration is never undone: its animals are deleted instead. */
export function canUndoMovement(permissions: Permissions, reason: MovementReason): boolean {
  return (
    reason !== 'registration' &&
    movementTable.canWrite(permissions, { kind: 'delete', storedRow: { reason }, payload: {} })
  );
}

/** An entry into the herd keeps its date, which its first weighings share. */
export function canCorrectMovementDate(permissions: Permissions, reason: MovementReason): boolean {
  const isEntry = reason === 'registration' || reason === 'purchase' || reason === 'birth';
  return (
    !isEntry &&
    movementTable.canWrite(permissions, { kind: 'update', storedRow: { reason }, payload: {} })
  );
}
