import type { Change } from '@/database/changes';

export function seedReadings(): Promise<Change[]> {
  return Promise.resolve([]);
}
