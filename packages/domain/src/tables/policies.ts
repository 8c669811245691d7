import { canEdit, canView, MODULES } from '../access/index.ts';
import type { TablePolicy } from './tableDefinition.ts';

export const HERD_POLICY: TablePolicy = {
  canRead: (permissions) => canView(permissions, ...MODULES),
  canWrite: (permissions) => canEdit(permissions, 'herd'),
};

export const FIELD_POLICY: TablePolicy = {
  canRead: (permissions) => canView(permissions, 'herd', 'field', 'reports'),
  canWrite: (permissions) => canEdit(permissions, 'herd', 'field'),
};

export const FINANCE_POLICY: TablePolicy = {
  canRead: (permissions) => canView(permissions, 'finance'),
  canWrite: (permissions) => canEdit(permissions, 'finance'),
};

export const SERVER_WRITTEN_POLICY: TablePolicy = {
  canRead: () => true,
  canWrite: () => false,
};
