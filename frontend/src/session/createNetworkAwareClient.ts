import { ConnectionError } from '@/api/errors';
import { type ApiClient, HttpClient } from '@/api/HttpClient';
import type { NetworkMonitor } from '@/platform/network';

/** Rejects at once, with no request, while the phone has no link. */
export function createNetworkAwareClient(apiUrl: string, network: NetworkMonitor): ApiClient {
  const httpClient = new HttpClient(apiUrl);
  return {
    async request(request, responseSchema) {
      if (!(await network.isConnected())) {
        throw new ConnectionError('the phone has no network link');
      }
      return httpClient.request(request, responseSchema);
    },
  };
}
