import {
  DEFAULT_PERMISSIONS,
  type Permissions,
  type Role,
  type Subscription,
} from '@aboio/domain/access';
import type { User } from '@aboio/domain/auth';
import type { Farm, MemberFarm } from '@aboio/domain/farms';
import {
  applyPush,
  listRowIdsToLoad,
  type OperationResult,
  type PullRequest,
  pullRequestSchema,
  type PullResponse,
  type PushRequest,
  pushRequestSchema,
  type PushResponse,
  type ServerRecord,
  type SyncTransport,
} from '@aboio/domain/sync';
import type { SyncedRow } from '@aboio/domain/tables';
import { v7 as createId } from 'uuid';

import {
  assertFarmUnlocked,
  type Membership,
  requireActiveMembership,
} from '@backend/access/membership.ts';
import { buildFarm, listInitialWrites } from '@backend/farms/newFarm.ts';
import { parseRequest } from '@backend/http/requestValidation.ts';
import { assertCurrentEpoch, calculateEpochStartVersion } from '@backend/sync/epoch.ts';
import {
  createPageFilter,
  createPullResponse,
  MAX_PAGE_ROW_COUNT,
} from '@backend/sync/pullPage.ts';
import { applyServerWrite, createAuthorWrite, type RowWrite } from '@backend/sync/rowWrite.ts';

type Author = Pick<User, 'id' | 'name'>;

interface StoredFarm {
  farm: Farm;
  coverage: Subscription;
  members: Map<string, { role: Role; permissions: Permissions; status: Membership['status'] }>;
  lastVersion: number;
  records: Map<string, ServerRecord>;
  results: Map<string, OperationResult>;
}

interface ServerState {
  epoch: string;
  farms: Map<string, StoredFarm>;
}

const DEFAULT_FARM = { name: 'Fazenda Teste', city: 'Goiânia', state: 'GO', areaHa: 500 } as const;
const DEFAULT_COVERAGE = { active: true, expiresAt: '2099-12-31T00:00:00.000Z' };

/** Resolves asynchronously to a JSON copy, so that client and server share no object. */
function transmit<Message>(message: Message): Promise<Message> {
  return Promise.resolve(JSON.parse(JSON.stringify(message)) as Message);
}

/** The sync endpoints with the real server's rules, and with no HTTP or PostgreSQL. */
export class InMemorySyncServer {
  pageRowCount = MAX_PAGE_ROW_COUNT;
  getNow = (): Date => new Date();

  private state: ServerState = { epoch: createId(), farms: new Map() };

  /** Creates a covered farm with its initial rows, and returns it as `owner` sees it. */
  addFarm(owner: Author, overrides: Partial<Omit<Farm, 'ownerId'>> = {}): MemberFarm {
    const farm = { ...buildFarm(DEFAULT_FARM, owner.id, this.getNow()), ...overrides };
    this.state.farms.set(farm.id, {
      farm,
      coverage: DEFAULT_COVERAGE,
      members: new Map([
        [owner.id, { role: 'owner', permissions: DEFAULT_PERMISSIONS.owner, status: 'active' }],
      ]),
      lastVersion: 0,
      records: new Map(),
      results: new Map(),
    });
    this.writeRows(farm.id, owner.id, listInitialWrites(farm.id, owner));
    return this.getMemberFarm(farm.id, owner.id);
  }

  setMember(
    farmId: string,
    user: Author,
    role: Role,
    permissions: Permissions = DEFAULT_PERMISSIONS[role],
  ): MemberFarm {
    this.getStoredFarm(farmId).members.set(user.id, { role, permissions, status: 'active' });
    this.writeRows(farmId, user.id, [createAuthorWrite(user)]);
    return this.getMemberFarm(farmId, user.id);
  }

  revokeMember(farmId: string, userId: string): void {
    const { role, permissions } = this.getMemberFarm(farmId, userId);
    this.getStoredFarm(farmId).members.set(userId, { role, permissions, status: 'revoked' });
  }

  setCoverage(farmId: string, coverage: Subscription): void {
    this.getStoredFarm(farmId).coverage = coverage;
  }

  startEpoch(): void {
    this.state.epoch = createId();
    // The system clock advances between two epochs, even when a test has fixed `getNow`.
    const startVersion = calculateEpochStartVersion(new Date());
    for (const stored of this.state.farms.values()) {
      stored.lastVersion = Math.max(stored.lastVersion, startVersion);
    }
  }

  createBackup(): ServerState {
    return structuredClone(this.state);
  }

  restoreBackup(backup: ServerState): void {
    this.state = structuredClone(backup);
  }

  listRows(farmId: string, tableName: string): SyncedRow[] {
    return [...this.getStoredFarm(farmId).records.values()]
      .filter((record) => record.tableName === tableName)
      .map((record) => record.row);
  }

  createTransport(userId: string): SyncTransport {
    return {
      push: async (request) =>
        transmit(this.push(userId, parseRequest(pushRequestSchema, await transmit(request)))),
      pull: async (request) =>
        transmit(this.pull(userId, parseRequest(pullRequestSchema, await transmit(request)))),
    };
  }

  private push(userId: string, request: PushRequest): PushResponse {
    const { permissions } = this.getMemberFarm(request.farmId, userId);
    assertCurrentEpoch(request.epoch, this.state.epoch);
    const stored = this.getStoredFarm(request.farmId);
    const serverTime = this.getNow().toISOString();
    const outcome = applyPush(request, {
      userId,
      permissions,
      serverTime,
      lastVersion: stored.lastVersion,
      records: listRowIdsToLoad(request.operations).flatMap((id) => stored.records.get(id) ?? []),
      storedResults: request.operations.flatMap(({ id }) => stored.results.get(id) ?? []),
    });
    outcome.changedRecords.forEach((record) => stored.records.set(record.row.id, record));
    outcome.newResults.forEach((result) => stored.results.set(result.id, result));
    stored.lastVersion = outcome.lastVersion;
    return { epoch: this.state.epoch, serverTime, results: outcome.results, rows: outcome.rows };
  }

  private pull(userId: string, request: PullRequest): PullResponse {
    const farm = this.getMemberFarm(request.farmId, userId);
    assertFarmUnlocked(farm, this.getNow());
    assertCurrentEpoch(request.epoch, this.state.epoch);
    const stored = this.getStoredFarm(request.farmId);
    const state = { farm, epoch: this.state.epoch, lastVersion: stored.lastVersion };
    const filter = createPageFilter(request, state);
    const records = [...stored.records.values()]
      .filter((record) => record.row.version > filter.afterVersion)
      .filter((record) => filter.accessTableNames.includes(record.accessTableName))
      .sort((left, right) => left.row.version - right.row.version)
      .slice(0, this.pageRowCount);
    const page = { records, isFull: records.length === this.pageRowCount };
    return createPullResponse(request, state, page, this.getNow());
  }

  private writeRows(farmId: string, userId: string, writes: RowWrite[]): void {
    const stored = this.getStoredFarm(farmId);
    const serverTime = this.getNow().toISOString();
    for (const write of writes) {
      stored.lastVersion += 1;
      const serverWrite = { ...write, version: stored.lastVersion, userId, serverTime };
      stored.records.set(write.id, applyServerWrite(stored.records.get(write.id), serverWrite));
    }
  }

  private getMemberFarm(farmId: string, userId: string): MemberFarm {
    return requireActiveMembership(farmId, this.findMembership(farmId, userId));
  }

  private findMembership(farmId: string, userId: string): Membership | undefined {
    const stored = this.state.farms.get(farmId);
    const member = stored?.members.get(userId);
    if (!stored || !member) {
      return undefined;
    }
    const { status, role, permissions } = member;
    if (status === 'revoked') {
      return { status, revokedAt: this.getNow().toISOString() };
    }
    return { status, farm: { ...stored.farm, role, permissions, coverage: stored.coverage } };
  }

  private getStoredFarm(farmId: string): StoredFarm {
    const stored = this.state.farms.get(farmId);
    if (!stored) {
      throw new Error(`farmId must come from addFarm, received ${farmId}`);
    }
    return stored;
  }
}
