import type { ApiClient } from '@/api/HttpClient';
import type { FarmContext, UserContext } from '@/database/context';
import type { PlatformServices } from '@/platform';

interface SyncTaskDependencies {
  client: ApiClient;
  services: PlatformServices;
}

/** Work that a feature adds to each sync run, such as uploading photos. */
export interface SyncTask {
  /** Runs after the farm's rows have synced, also when that sync wiped the farm. */
  run: (context: FarmContext & SyncTaskDependencies, signal: AbortSignal) => Promise<void>;
  /** Counts unsent items on every farm. They show in the badge, and sign-out keeps them. */
  countPending?: (context: UserContext) => Promise<number>;
  /** Runs at every sign-out, also one that keeps the data. */
  endSession?: (services: PlatformServices) => Promise<void>;
  /** Deletes what the feature stores outside the database, when sign-out deletes the database. */
  deleteUserData?: (services: PlatformServices, userId: string) => Promise<void>;
}
