import type { Change } from '@/database/changes';

export function seedFinance(): Promise<Change[]> {
  return Promise.resolve([]);
}
