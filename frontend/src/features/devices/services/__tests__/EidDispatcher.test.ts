import { expect, it } from 'vitest';

import { FakeClock } from '@dev/testing/FakeClock.ts';

import { EidDispatcher } from '../EidDispatcher';

function createDispatcher() {
  const clock = new FakeClock('2027-03-15T15:00:00.000Z');
  const dispatcher = new EidDispatcher(clock);
  const eids = [];
  dispatcher.addConsumer((eid) => eids.push(eid));
  return { clock, dispatcher, eids };
}

it('drops the repeats of an EID that stays in range', () => {
  const { dispatcher, eids } = createDispatcher();

  ['1', '1', '2', '2'].forEach((eid) => dispatcher.dispatchEid(eid));

  expect(eids).toEqual(['1', '2']);
});

it('delivers the same EID again after a pause', () => {
  const { clock, dispatcher, eids } = createDispatcher();

  dispatcher.dispatchEid('1');
  clock.advanceMinutes(1);
  dispatcher.dispatchEid('1');

  expect(eids).toEqual(['1', '1']);
});

it('withholds reads from a consumer while a newer one exists', () => {
  const { dispatcher, eids } = createDispatcher();
  const removeNewerConsumer = dispatcher.addConsumer(() => {});

  dispatcher.dispatchEid('1');
  removeNewerConsumer();
  dispatcher.dispatchEid('2');

  expect(eids).toEqual(['2']);
});
