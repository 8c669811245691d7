import { ApiError } from '@aboio/domain/errors';
import {
  encodeCursor,
  groupRowsByTable,
  type PullRequest,
  type PullResponse,
  type PushRequest,
  type PushResponse,
  type SyncTransport,
} from '@aboio/domain/sync';
import { rowMetadataSchema } from '@aboio/domain/tables';
import { chunk, range, sortBy } from 'es-toolkit';

import { ConnectionError } from '@/api/errors';
import { listTableRows } from '@/sync/rebuildRows';
import { MAX_BATCH_WRITE_COUNT } from '@/sync/splitRows';

import type { SyncRun } from './scenario.ts';
import type { Action } from './userActions.ts';

interface FaultHandlers {
  runAction: (action: Action) => Promise<void>;
  delayRequest: (request: PushRequest) => void;
}

/** What a proxy or an overloaded server answers to a whole request. */
export class InjectedRefusal extends ApiError {
  constructor(status: number) {
    super(status, { code: 'injected_refusal', message: `The request was refused with ${status}` });
  }
}

const SPLIT_PAGE_TRANSACTION_COUNT = 3;

/** Adds rows of an unknown table, so that the phone stores the real rows in several transactions. */
function padPage(page: PullResponse): PullResponse {
  const rows = sortBy(Object.values(page.rows).flat(), ['version']);
  const padding = chunk(rows, Math.ceil((rows.length + 1) / SPLIT_PAGE_TRANSACTION_COUNT))
    .slice(1)
    .flatMap((batch) => batch.slice(0, 1))
    .map((row) => ({ ...rowMetadataSchema.parse(row), id: 'padding' }))
    .flatMap((row) => range(MAX_BATCH_WRITE_COUNT).map(() => row));
  return { ...page, rows: { ...page.rows, padding } };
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
  { fault, pageRowCount, splitsPages }: SyncRun,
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
    if (isAffected && fault.kind === 'refusal') {
      throw new InjectedRefusal(fault.status);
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

  async function pushWithFault(request: PushRequest): Promise<PushResponse> {
    if (fault.kind === 'sizeLimit' && request.operations.length > fault.maxOperationCount) {
      throw new InjectedRefusal(413);
    }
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
    push: (request) => sendWithFault(() => pushWithFault(request)),
    pull: async (request) => {
      pullCount += 1;
      const page = await sendWithFault(() => transport.pull(request));
      const shortPage = truncatePage(request, page, pageRowCount * pullCount);
      return splitsPages ? padPage(shortPage) : shortPage;
    },
  };
}
