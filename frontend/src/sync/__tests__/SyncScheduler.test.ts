import { insertLot } from '@dev/testing/herdFixtures';
import { createTestFarm } from '@dev/testing/testFarm';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { ConnectionError } from '@/api/errors';

import { getOutboxCounts } from '../outbox';
import { SyncScheduler } from '../SyncScheduler';

const READ_ERROR = new Error('disk I/O error');

async function startScheduler() {
  const { phone } = await createTestFarm();
  const state = { isServerReachable: true, runCount: 0, status: null, notifyNetworkChange: null };
  const scheduler = new SyncScheduler({
    database: phone.database,
    network: {
      subscribe: (listener) => {
        state.notifyNetworkChange = listener;
        return () => {};
      },
    },
    syncFarm: () => {
      state.runCount += 1;
      return state.isServerReachable
        ? phone.sync()
        : Promise.reject(new ConnectionError('timeout'));
    },
    onStatusChange: (status) => (state.status = status),
    onUnexpectedError: (error) => expect(error).toBe(READ_ERROR),
  });
  scheduler.start();
  await vi.advanceTimersByTimeAsync(0);
  const countPendingGroups = async () => (await getOutboxCounts(phone.database)).pendingGroupCount;
  return { phone, scheduler, state, countPendingGroups };
}

async function startWithFailedRun() {
  const fixture = await startScheduler();
  fixture.state.isServerReachable = false;
  await insertLot(fixture.phone);
  await vi.advanceTimersByTimeAsync(1000);
  fixture.state.isServerReachable = true;
  return fixture;
}

describe('SyncScheduler', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('pushes one second after a write', async () => {
    const { phone, countPendingGroups } = await startScheduler();
    await insertLot(phone);

    await vi.advanceTimersByTimeAsync(1000);

    expect(await countPendingGroups()).toBe(0);
  });

  it('starts no run for its own acknowledgements', async () => {
    const { phone, state } = await startScheduler();
    await insertLot(phone);

    await vi.advanceTimersByTimeAsync(30_000);

    expect(state.runCount).toBe(2);
  });

  it('leaves the next attempt at a refused group to the timer', async () => {
    const { phone, state } = await startScheduler();
    const { push } = phone.transport;
    phone.transport.push = (request) =>
      push({ ...request, operations: [{ ...request.operations[0], payload: {} }] });
    await insertLot(phone);

    await vi.advanceTimersByTimeAsync(30_000);

    expect(state.runCount).toBe(2);
  });

  it('reports offline when the server is unreachable', async () => {
    const { state } = await startWithFailedRun();

    expect(state.status.isOnline).toBe(false);
  });

  it('stays offline when a run cannot read the database', async () => {
    const { phone, scheduler, state } = await startWithFailedRun();
    vi.spyOn(phone.database, 'getOne').mockRejectedValueOnce(READ_ERROR);

    await scheduler.syncNow();

    expect(state.status.isOnline).toBe(false);
  });

  it('pushes when the network returns', async () => {
    const { state, countPendingGroups } = await startWithFailedRun();

    state.notifyNetworkChange(true);
    await vi.advanceTimersByTimeAsync(0);

    expect(await countPendingGroups()).toBe(0);
  });

  it('retries after a server outage with no network event', async () => {
    const { countPendingGroups } = await startWithFailedRun();

    await vi.advanceTimersByTimeAsync(2000);

    expect(await countPendingGroups()).toBe(0);
  });

  it('serves simultaneous requests with one run', async () => {
    const { scheduler, state } = await startScheduler();

    await Promise.all([scheduler.syncNow(), scheduler.syncNow(), scheduler.syncNow()]);

    expect(state.runCount).toBe(2);
  });

  it('starts no run after it is stopped', async () => {
    const { scheduler, state } = await startScheduler();

    await scheduler.stop();
    await vi.advanceTimersByTimeAsync(120_000);

    expect(state.runCount).toBe(1);
  });
});
