import { DEFAULT_PERMISSIONS, type Permissions } from '@aboio/domain/access';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { type Action, type ActionName, USER_ACTIONS } from './userActions.ts';

export const MEMBER_COUNT = 2;
/** The owner has two phones, and each member has one. */
const PHONE_COUNT = MEMBER_COUNT + 2;
export const MAX_CLOCK_OFFSET_MS = 365 * millisecondsInDay;

export type Fault =
  | { kind: 'none' }
  | { kind: 'lostRequest' | 'lostResponse'; requestIndex: number }
  | { kind: 'concurrentDuplicate' | 'delayedDuplicate' }
  | { kind: 'actionDuringRequest'; requestIndex: number; action: Action }
  | { kind: 'refusal'; requestIndex: number; status: number }
  | { kind: 'sizeLimit'; maxOperationCount: number }
  | { kind: 'restart'; statementCount: number };

export interface SyncRun {
  phoneIndex: number;
  fault: Fault;
  pageRowCount: number;
  /** Makes the phone store each page in several transactions. */
  splitsPages: boolean;
}

export type Step =
  | { kind: 'act'; phoneIndex: number; actions: Action[] }
  | { kind: 'actOnEveryPhone'; action: Action }
  | { kind: 'syncConcurrently'; runs: SyncRun[] }
  | { kind: 'syncDuringStalledPush'; phoneIndexes: number[] }
  | { kind: 'setClockOffset'; phoneIndex: number; offsetMs: number }
  | { kind: 'setPermissions'; memberIndex: number; permissions: Permissions }
  | { kind: 'revokeMember'; memberIndex: number }
  | { kind: 'retryFailures' | 'discardFailures' | 'reinstallApp'; phoneIndex: number }
  | { kind: 'createBackup' }
  | { kind: 'restoreBackup'; lostPhoneIndexes: number[] };

const phoneIndex = fc.nat(PHONE_COUNT - 1);
const memberIndex = fc.nat(MEMBER_COUNT - 1);
const requestIndex = fc.nat(2);

const action: fc.Arbitrary<Action> = fc.record({
  name: fc.constantFrom(...(Object.keys(USER_ACTIONS) as ActionName[])),
  choice: fc.nat(5),
});

const fault: fc.Arbitrary<Fault> = fc.oneof(
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('none') }) },
  {
    weight: 2,
    arbitrary: fc.record({ kind: fc.constantFrom('lostRequest', 'lostResponse'), requestIndex }),
  },
  fc.record({ kind: fc.constantFrom('concurrentDuplicate', 'delayedDuplicate') }),
  fc.record({ kind: fc.constant('actionDuringRequest'), requestIndex: fc.nat(1), action }),
  fc.record({
    kind: fc.constant('refusal'),
    requestIndex,
    status: fc.constantFrom(400, 413, 429, 503),
  }),
  fc.record({ kind: fc.constant('sizeLimit'), maxOperationCount: fc.nat(3) }),
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('restart'), statementCount: fc.nat(80) }) },
);

const syncRun = fc.record({
  phoneIndex,
  fault,
  pageRowCount: fc.constantFrom(5000, 5000, 30, 4),
  splitsPages: fc.constantFrom(false, false, true),
});

const permissions = fc.constantFrom<Permissions>(...Object.values(DEFAULT_PERMISSIONS), {
  ...DEFAULT_PERMISSIONS.field,
  field: 'none',
});

const offsetMs = fc.constantFrom(
  0,
  millisecondsInHour,
  -millisecondsInHour,
  MAX_CLOCK_OFFSET_MS,
  -MAX_CLOCK_OFFSET_MS,
);

const WEIGHTED_STEPS: [weight: number, arbitrary: fc.Arbitrary<Step>][] = [
  [
    10,
    fc.record({
      kind: fc.constant('act'),
      phoneIndex,
      actions: fc.array(action, { minLength: 1, maxLength: 4 }),
    }),
  ],
  [4, fc.record({ kind: fc.constant('actOnEveryPhone'), action })],
  [
    10,
    fc.record({
      kind: fc.constant('syncConcurrently'),
      runs: fc.uniqueArray(syncRun, {
        selector: (run) => run.phoneIndex,
        minLength: 1,
        maxLength: PHONE_COUNT,
      }),
    }),
  ],
  [
    1,
    fc.record({
      kind: fc.constant('syncDuringStalledPush'),
      phoneIndexes: fc.uniqueArray(phoneIndex, { minLength: 2, maxLength: 3 }),
    }),
  ],
  [2, fc.record({ kind: fc.constant('setClockOffset'), phoneIndex, offsetMs })],
  [
    3,
    fc.record({
      kind: fc.constant('setPermissions'),
      memberIndex,
      permissions,
    }),
  ],
  [3, fc.record({ kind: fc.constantFrom('retryFailures', 'discardFailures'), phoneIndex })],
  [1, fc.record({ kind: fc.constant('revokeMember'), memberIndex })],
  [1, fc.record({ kind: fc.constant('reinstallApp'), phoneIndex })],
  [1, fc.record({ kind: fc.constant('createBackup') })],
  [
    2,
    fc.record({
      kind: fc.constant('restoreBackup'),
      lostPhoneIndexes: fc.uniqueArray(phoneIndex, { maxLength: PHONE_COUNT - 1 }),
    }),
  ],
];

export const scenarioArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.oneof(...WEIGHTED_STEPS.map(([weight, arbitrary]) => ({ weight, arbitrary }))),
  { maxLength: 40, size: 'max' },
);

/**
 * Phone 1's second edit frees the version of its first. Without the counter's lock, phone 0's stalled
 * push would commit that version after phone 1's cursor has passed it, and break no unique index.
 */
export const OVERLAPPING_PUSH_SCENARIO: Step[] = [
  { kind: 'act', phoneIndex: 0, actions: [{ name: 'createLot', choice: 0 }] },
  { kind: 'act', phoneIndex: 1, actions: [{ name: 'renameLot', choice: 0 }] },
  { kind: 'act', phoneIndex: 1, actions: [{ name: 'renameLot', choice: 0 }] },
  { kind: 'syncDuringStalledPush', phoneIndexes: [0, 1] },
];
