import {
  encodeCursor,
  groupRowsByTable,
  type PullRequest,
  type PullResponse,
  type PushRequest,
  type PushResponse,
  type SyncTransport,
} from '@aboio/domain/sync';
import { sortBy } from 'es-toolkit';

import { ConnectionError } from '@/api/errors';
import { listTableRows } from '@/sync/rebuildRows';

import type { SyncRun } from './scenario.ts';
import type { Action } from './userActions.ts';

interface FaultHandlers {
  runAction: (action: Action) => Promise<void>;
  delayRequest: (request: PushRequest) => void;
}

/** Returns what a server with a smaller page would, so that a child may precede its parent. */
function truncatePage(request: PullRequest, page: PullResponse, rowCount: number): PullResponse {
  const tableRows = sortBy(listTableRows(page.rows), [({ row }) => row.version]);
  const lastRow = tableRows[rowCount - 1]?.row;
  if (!lastRow) {
    return page;
  }
  const scope = { schemaVersion: request.schemaVersion, permissions: page.farm.permissions };
  return {
    ...page,
    rows: groupRowsByTable(tableRows.slice(0, rowCount)),
    cursor: encodeCursor(scope, lastRow.version),
    hasMore: true,
  };
}

export function createFaultyTransport(
  transport: SyncTransport,
  { fault, pageRowCount }: SyncRun,
  handlers: FaultHandlers,
): SyncTransport {
  let requestCount = 0;
  let pullCount = 0;

  async function sendWithFault<Response>(send: () => Promise<Response>): Promise<Response> {
    const isAffected = 'requestIndex' in fault && fault.requestIndex === requestCount;
    requestCount += 1;
    if (isAffected && fault.kind === 'lostRequest') {
      throw new ConnectionError('the request was lost');
    }
    const response = await send();
    if (isAffected && fault.kind === 'lostResponse') {
      throw new ConnectionError('the response was lost');
    }
    // A later page is requested while one is being stored, which would change what the user saw.
    if (isAffected && fault.kind === 'actionDuringRequest' && pullCount <= 1) {
      await handlers.runAction(fault.action);
    }
    return response;
  }

  async function pushWithDuplicate(request: PushRequest): Promise<PushResponse> {
    if (fault.kind === 'delayedDuplicate') {
      handlers.delayRequest(request);
    }
    const [, response] = await Promise.all([
      fault.kind === 'concurrentDuplicate' && transport.push(request),
      transport.push(request),
    ]);
    return response;
  }

  return {
    push: (request) => sendWithFault(() => pushWithDuplicate(request)),
    pull: async (request) => {
      pullCount += 1;
      const page = await sendWithFault(() => transport.pull(request));
      return truncatePage(request, page, pageRowCount * pullCount);
    },
  };
}
