import type { Change } from '@/database/changes';

export function seedWeighingSessions(): Promise<Change[]> {
  return Promise.resolve([]);
}
