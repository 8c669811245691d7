import type { ApiClient } from '@/api/HttpClient';
import type { PlatformServices } from '@/platform';
import type { Feature } from '@/registry/feature';
import type { SessionManager } from '@/session/SessionManager';

/** The extra argument of thunks. It is a class because RTK Query passes it on as `unknown`. */
export class StoreDependencies {
  constructor(
    readonly sessionManager: SessionManager,
    /** Calls the API with no credentials. */
    readonly httpClient: ApiClient,
    readonly services: PlatformServices,
    readonly features: readonly Feature[],
  ) {}
}
