import { v7 as createId } from 'uuid';

import { buildAnimal, getInstantInMinutes } from './operations.ts';

/** One phone's calls to one farm, with no local state other than its op sequence. */
export class TestDevice {
  private readonly deviceId = createId();
  private lastSequence = 0;

  constructor(
    readonly transport,
    readonly farmId,
    readonly userId,
  ) {}

  push(operations, overrides = {}) {
    return this.transport.push({
      farmId: this.farmId,
      deviceId: this.deviceId,
      deviceTime: getInstantInMinutes(0),
      operations: operations.map((operation) => ({ sequence: ++this.lastSequence, ...operation })),
      ...overrides,
    });
  }

  /** Returns each op's error code, or its status when it has none. */
  async pushForOutcomes(operations) {
    const { results } = await this.push(operations);
    return results.map((result) => result.code ?? result.status);
  }

  pull(overrides = {}) {
    return this.transport.pull({ farmId: this.farmId, ...overrides });
  }

  async pullPages(cursor?) {
    const pages = [await this.pull({ cursor })];
    while (pages.at(-1).hasMore) {
      pages.push(await this.pull({ cursor: pages.at(-1).cursor }));
    }
    return pages;
  }

  async pullRows(tableName, cursor?) {
    const pages = await this.pullPages(cursor);
    return pages.flatMap((page) => page.rows[tableName] ?? []);
  }

  /** Returns the new animal as the server stores it. */
  async registerAnimal(fields = {}) {
    const operation = buildAnimal(fields);
    await this.push([operation]);
    const animals = await this.pullRows('animals');
    return animals.find((animal) => animal.id === operation.rowId);
  }
}
