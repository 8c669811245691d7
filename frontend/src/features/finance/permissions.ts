import { canEdit, canView, type Permissions } from '@aboio/domain/access';

export function canViewFinance(permissions: Permissions): boolean {
  return canView(permissions, 'finance');
}

export function canEditFinance(permissions: Permissions): boolean {
  return canEdit(permissions, 'finance');
}
