import {
  canEditFinance,
  canEditHerd,
  canRecordFieldWork,
  canView,
  canViewFieldWork,
  canViewFinance,
  MODULES,
} from '../access/index.ts';
import type { TablePolicy } from './tableDefinition.ts';

export const HERD_POLICY: TablePolicy = {
  canRead: (permissions) => canView(permissions, ...MODULES),
  canWrite: canEditHerd,
};

export const FIELD_POLICY: TablePolicy = {
  canRead: canViewFieldWork,
  canWrite: canRecordFieldWork,
};

export const FINANCE_POLICY: TablePolicy = {
  canRead: canViewFinance,
  canWrite: canEditFinance,
};

export const SERVER_WRITTEN_POLICY: TablePolicy = {
  canRead: () => true,
  canWrite: () => false,
};
