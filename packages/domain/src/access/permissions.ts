import { z } from 'zod';

export const ROLES = ['owner', 'manager', 'field', 'tech', 'finance'] as const;
export type Role = (typeof ROLES)[number];

export const MODULES = ['herd', 'field', 'finance', 'reports', 'members'] as const;
export type Module = (typeof MODULES)[number];

export const PERMISSION_LEVELS = ['none', 'view', 'edit'] as const;
export type PermissionLevel = (typeof PERMISSION_LEVELS)[number];

export const permissionsSchema = z.record(z.enum(MODULES), z.enum(PERMISSION_LEVELS));
export type Permissions = z.infer<typeof permissionsSchema>;

/** An unknown level allows no edit, and is not `none`, which would delete the module's rows. */
const reportedLevelSchema = z.enum(PERMISSION_LEVELS).catch('view').default('none');

/** Reads permissions from another release, which may have more or fewer modules and levels. */
export const reportedPermissionsSchema = z.object({
  herd: reportedLevelSchema,
  field: reportedLevelSchema,
  finance: reportedLevelSchema,
  reports: reportedLevelSchema,
  members: reportedLevelSchema,
}) satisfies z.ZodType<Permissions>;

export const DEFAULT_PERMISSIONS: Record<Role, Permissions> = {
  owner: { herd: 'edit', field: 'edit', finance: 'edit', reports: 'view', members: 'edit' },
  manager: { herd: 'edit', field: 'edit', finance: 'none', reports: 'view', members: 'none' },
  field: { herd: 'none', field: 'edit', finance: 'none', reports: 'none', members: 'none' },
  tech: { herd: 'view', field: 'edit', finance: 'none', reports: 'view', members: 'none' },
  finance: { herd: 'none', field: 'none', finance: 'edit', reports: 'view', members: 'none' },
};

/** Returns true when at least one of `modules` may be viewed. */
export function canView(permissions: Permissions, ...modules: Module[]): boolean {
  return modules.some((module) => permissions[module] !== 'none');
}

/** Returns true when at least one of `modules` may be edited. */
export function canEdit(permissions: Permissions, ...modules: Module[]): boolean {
  return modules.some((module) => permissions[module] === 'edit');
}

export function canEditHerd(permissions: Permissions): boolean {
  return canEdit(permissions, 'herd');
}

/** Field work is weighings, readings, photos, treatments, breeding and milk. */
export function canViewFieldWork(permissions: Permissions): boolean {
  return canView(permissions, 'herd', 'field', 'reports');
}

export function canRecordFieldWork(permissions: Permissions): boolean {
  return canEdit(permissions, 'herd', 'field');
}

export function canViewFinance(permissions: Permissions): boolean {
  return canView(permissions, 'finance');
}

export function canEditFinance(permissions: Permissions): boolean {
  return canEdit(permissions, 'finance');
}
